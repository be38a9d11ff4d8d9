import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMAGE_TOO_LARGE, MAX_IMAGE_BYTES } from '@civar/domain/images';
import { showMutationError } from '../api/errors';
import { useUploadImageMutation } from '../api/images';
import { useDevice } from '../device/DeviceContext';
import { showToast } from '../utils/toast';

/**
 * Returns `{pickAndUpload, progress}`. `pickAndUpload(limit)` opens the photo
 * picker and resolves to the paths of the uploaded images; each failure shows a
 * toast and is omitted. `progress` is 0 to 1 while uploading, otherwise null.
 * `mutate` replaces the default `POST /images` mutation.
 */
export function useImageUpload(mutate) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const [uploadImage] = useUploadImageMutation();
  const [progress, setProgress] = useState(null);
  const sendUpload = mutate ?? uploadImage;

  const pickFiles = limit =>
    pickers.pickPhotos({ limit }).catch(() => {
      showToast('bad', t('common.cannotOpen'));
      return [];
    });

  async function uploadFile(file, onProgress) {
    if (file.size > MAX_IMAGE_BYTES) {
      showMutationError({ fields: { file: IMAGE_TOO_LARGE } });
      return null;
    }
    onProgress(0);
    const { data } = await sendUpload({ file, onProgress });
    return data;
  }

  async function pickAndUpload(limit = 1) {
    const files = await pickFiles(limit);
    const paths = [];
    for (const [index, file] of files.entries()) {
      const updateProgress = fraction =>
        setProgress((index + fraction) / files.length);
      paths.push(await uploadFile(file, updateProgress));
    }
    setProgress(null);
    return paths.filter(Boolean);
  }

  return { pickAndUpload, progress };
}
