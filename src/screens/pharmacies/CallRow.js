import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { useLinks } from '../../hooks/useLinks';
import { usePushScreen } from '../../navigation/usePushScreen';

/**
 * A row with a Call button if `contact.phone` is set, followed by `extra`. If
 * `contact.id` is set, pressing the row opens that place.
 */
export default function CallRow({
  contact: { id, name, phone },
  extra,
  ...rowProps
}) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { call } = useLinks();
  return (
    <View style={styles.line}>
      <ListRow
        title={name}
        chevron={false}
        onPress={id && (() => pushScreen('Place', { id }))}
        style={styles.row}
        {...rowProps}
      />
      {phone && (
        <IconButton
          kind="tonal"
          icon="phone"
          label={t('place.callNamed', { name })}
          onPress={() => call(phone)}
        />
      )}
      {extra}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 16,
  },
  row: { flex: 1, paddingRight: 0 },
});
