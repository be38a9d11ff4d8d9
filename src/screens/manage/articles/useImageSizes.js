import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { buildImageUrl } from '@civar/domain/images';
import { useDevice } from '../../../device/DeviceContext';

/** Maps each of `paths` to `{width, height}` once loaded, or to null on failure. */
export function useImageSizes(paths) {
  const { serverUrl } = useDevice();
  const [sizes, setSizes] = useState({});
  useEffect(() => {
    for (const path of paths) {
      const storeSize = size =>
        setSizes(current => ({ ...current, [path]: size }));
      Image.getSize(
        buildImageUrl(serverUrl, path, 'small'),
        (width, height) => storeSize({ width, height }),
        () => storeSize(null),
      );
    }
  }, [paths, serverUrl]);
  return sizes;
}
