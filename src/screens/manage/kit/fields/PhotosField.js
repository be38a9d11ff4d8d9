import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HelperText from '../../../../components/form/HelperText';
import IconButton from '../../../../components/IconButton';
import RemoteImage from '../../../../components/RemoteImage';
import ThemedText from '../../../../components/ThemedText';
import { RADIUS } from '../../../../styles/metrics';
import ReorderButtons from '../ReorderButtons';
import UploadButton from './UploadButton';

function PhotoRow({ paths, index, onChange }) {
  const { t } = useTranslation();
  const label = t('manage.images.photo', { number: index + 1 });
  const otherPaths = paths.filter((_, otherIndex) => otherIndex !== index);

  return (
    <View style={styles.row}>
      <RemoteImage path={paths[index]} size="small" style={styles.thumbnail} />
      <ThemedText
        variant="label"
        color={index === 0 ? 'link' : 'muted'}
        lines={1}
        style={styles.label}
      >
        {index === 0 ? t('manage.images.cover') : index + 1}
      </ThemedText>
      <ReorderButtons
        items={paths}
        index={index}
        label={label}
        onChange={onChange}
      />
      <IconButton
        icon="trash-can-outline"
        size={20}
        color="bad"
        label={t('manage.images.remove', { label })}
        onPress={() => onChange(otherPaths)}
      />
    </View>
  );
}

/** Binds an ordered list of at most `limit` image paths to the field `name`. */
export default function PhotosField({ form, name, limit }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const paths = field.value;
  return (
    <View>
      {paths.map((path, index) => (
        <PhotoRow
          key={path}
          paths={paths}
          index={index}
          onChange={field.onChange}
        />
      ))}
      <UploadButton
        label={t('manage.images.addMany')}
        limit={limit - paths.length}
        disabled={paths.length >= limit}
        // The list may be edited during the upload, so it is read again.
        onUpload={added => field.onChange([...form.getValues(name), ...added])}
      />
      <HelperText
        error={fieldState.error?.message}
        count={`${paths.length} / ${limit}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: 10 },
  thumbnail: { width: 68, height: 52, borderRadius: RADIUS.control },
  label: { flex: 1, paddingLeft: 10 },
});
