import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1500;

/** Polls the JSON array at `url`, keeping the last result if a request fails. */
export function usePolledList(url) {
  const [items, setItems] = useState([]);
  useEffect(() => {
    const loadItems = () =>
      fetch(url)
        .then(response => response.json())
        .then(setItems, () => {});
    loadItems();
    const timer = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [url]);
  return items;
}
