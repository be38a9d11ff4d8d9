import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectHomeEntry } from '../api/home';
import {
  prefetchNewsLists,
  selectLatestArticles,
  syncArticles,
} from '../redux/news';

/** Keeps the News tab and its newest articles readable offline. */
export function useNewsSync() {
  const dispatch = useDispatch();
  const latestArticles = useSelector(selectLatestArticles);
  const homeFetchedAt = useSelector(
    state => selectHomeEntry(state).fulfilledTimeStamp,
  );

  useEffect(() => {
    if (latestArticles) {
      dispatch(prefetchNewsLists());
    }
  }, [dispatch, latestArticles]);

  // Runs after every home response, which retries interrupted downloads.
  useEffect(() => {
    if (latestArticles) {
      dispatch(syncArticles());
    }
  }, [dispatch, latestArticles, homeFetchedAt]);
}
