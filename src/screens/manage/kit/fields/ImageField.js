import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HelperText from '../../../../components/form/HelperText';
import IconButton from '../../../../components/IconButton';
import RemoteImage from '../../../../components/RemoteImage';
import { RADIUS } from '../../../../styles/metrics';
import UploadButton from './UploadButton';

/** Binds one image path, or null, to the field `name`. `round` suits portraits. */
export default function ImageField({ form, name, label, round }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <View>
      {Boolean(field.value) && (
        <RemoteImage
          path={field.value}
          label={label}
          style={round ? styles.portrait : styles.cover}
        />
      )}
      <View style={styles.buttons}>
        <UploadButton
          label={t(field.value ? 'manage.images.change' : 'manage.images.add')}
          onUpload={([path]) => field.onChange(path)}
          style={styles.upload}
        />
        {Boolean(field.value) && (
          <IconButton
            kind="tonal"
            icon="trash-can-outline"
            label={t('manage.images.remove', { label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      <HelperText error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: 172, marginBottom: 12, borderRadius: RADIUS.control },
  portrait: {
    alignSelf: 'center',
    width: 112,
    height: 112,
    marginBottom: 12,
    borderRadius: 56,
  },
  buttons: { flexDirection: 'row', gap: 8 },
  upload: { flex: 1 },
});
