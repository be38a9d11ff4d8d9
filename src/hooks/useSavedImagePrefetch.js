import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useSelector } from 'react-redux';
import { buildImageUrl } from '@civar/domain/images';
import { selectOnline } from '../api/api';
import { useDevice } from '../device/DeviceContext';
import { selectSavedArticles } from '../redux/slices/reading';

/** The image cache is keyed by URL, so sizes match those of the row and the reader. */
const listImageUrls = (serverUrl, { cover_url, author, image_paths = [] }) =>
  [
    ...[cover_url, ...image_paths].map(path => [path, 'large']),
    ...[cover_url, author.photo_url].map(path => [path, 'small']),
  ].flatMap(([path, size]) =>
    path ? buildImageUrl(serverUrl, path, size) : [],
  );

/** Fetches `urls` sequentially. A failed one is retried by the next call. */
async function prefetchImages(urls, prefetchedUrls, signal) {
  for (const url of urls) {
    if (!signal.aborted && !prefetchedUrls.has(url)) {
      await Image.prefetch(url).then(
        () => prefetchedUrls.add(url),
        () => {},
      );
    }
  }
}

/** Keeps the images of saved articles in the platform's disk cache. */
export function useSavedImagePrefetch() {
  const { serverUrl } = useDevice();
  const articles = useSelector(selectSavedArticles);
  const isOnline = useSelector(selectOnline);
  // Not persisted, so each launch restores images that the system has evicted.
  const [prefetchedUrls] = useState(() => new Set());

  useEffect(() => {
    const controller = new AbortController();
    if (isOnline) {
      const urls = articles.flatMap(card => listImageUrls(serverUrl, card));
      prefetchImages(urls, prefetchedUrls, controller.signal);
    }
    return () => controller.abort();
  }, [articles, isOnline, prefetchedUrls, serverUrl]);
}
