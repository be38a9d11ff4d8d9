import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import { useImageUpload } from '../../../../hooks/useImageUpload';

/** Picks up to `limit` images, shows the progress and calls `onUpload(paths)`. */
export default function UploadButton({ label, limit = 1, onUpload, ...props }) {
  const { t } = useTranslation();
  const { pickAndUpload, progress } = useImageUpload();
  const isUploading = progress !== null;

  async function uploadImages() {
    const paths = await pickAndUpload(limit);
    if (paths.length > 0) {
      onUpload(paths);
    }
  }

  return (
    <Button
      compact
      kind="tonal"
      icon="image-plus-outline"
      label={
        isUploading
          ? t('manage.images.progress', { percent: Math.round(progress * 100) })
          : label
      }
      busy={isUploading}
      onPress={uploadImages}
      {...props}
    />
  );
}
