import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectHomeEntry } from '../api/home';
import {
  prefetchNewsLists,
  selectLatestArticles,
  syncArticles,
} from '../redux/news';
import { useSavedImagePrefetch } from './useSavedImagePrefetch';

/** Keeps the News tab and its newest and saved articles readable offline. */
export function useNewsSync() {
  const dispatch = useDispatch();
  const latestArticles = useSelector(selectLatestArticles);
  const homeFetchedAt = useSelector(
    state => selectHomeEntry(state).fulfilledTimeStamp,
  );

  useSavedImagePrefetch();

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
