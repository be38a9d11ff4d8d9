import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { updatePosition } from '../redux/slices/location';

/**
 * Updates the position on mount, without a prompt. Returns a pull-to-refresh
 * handler that updates it again and refetches `query`.
 */
export function usePositionRefresh(query) {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(updatePosition({ ask: false }));
  }, [dispatch]);

  return () => {
    dispatch(updatePosition({ ask: false }));
    return query.refetch();
  };
}
