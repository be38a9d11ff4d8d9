import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteAvatarMutation, useUploadAvatarMutation } from '../../api/me';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import { useImageUpload } from '../../hooks/useImageUpload';

/** Shows the avatar with buttons that save changes to it immediately. */
export default function AvatarEditor({ profile }) {
  const { t } = useTranslation();
  const [uploadAvatar] = useUploadAvatarMutation();
  const [deleteAvatar, { isLoading: isDeleting }] = useDeleteAvatarMutation();
  const { pickAndUpload, progress } = useImageUpload(uploadAvatar);
  const hasAvatar = Boolean(profile.avatar_url);
  const isUploading = progress !== null;

  return (
    <View style={styles.editor}>
      <Avatar
        name={profile.display_name ?? '?'}
        path={profile.avatar_url}
        size={112}
      />
      <View style={styles.buttons}>
        <Button
          compact
          kind="tonal"
          icon="image-outline"
          label={t(
            hasAvatar ? 'profile.edit.changePhoto' : 'profile.edit.addPhoto',
          )}
          busy={isUploading}
          onPress={() => pickAndUpload(1)}
          style={styles.button}
        />
        {hasAvatar && (
          <Button
            compact
            kind="secondary"
            label={t('profile.edit.removePhoto')}
            busy={isDeleting}
            disabled={isUploading}
            onPress={() => deleteAvatar()}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: 16, paddingVertical: 12 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
  button: { minWidth: 170 },
});
