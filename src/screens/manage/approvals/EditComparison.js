import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceBetween, formatDistance } from '@civar/domain/distance';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import FormSection from '../kit/FormSection';
import { listChangedFields } from './changedFields';
import EditRow from './EditRow';
import FieldValue from './FieldValue';

function ComparisonSide({ edit, field, isNew }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.side, isNew && styles.newSide]}>
      <ThemedText variant="overline" color={isNew ? 'link' : 'muted'}>
        {t(isNew ? 'approvals.new' : 'approvals.old')}
      </ThemedText>
      <FieldValue
        field={field}
        isNew={isNew}
        placeName={edit.place.name}
        values={isNew ? edit.changes : edit.previous}
        otherValues={isNew ? edit.previous : edit.changes}
      />
    </View>
  );
}

/** Shows the old and new value of each field in `edit` side by side. */
export default function EditComparison({ edit }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const describePinMove = () =>
    t('approvals.moved', {
      distance: formatDistance(
        distanceBetween(edit.previous, edit.changes),
        i18n.language,
      ),
    });

  return (
    <>
      <Card>
        <EditRow
          edit={edit}
          onPress={() =>
            navigation.navigate('PlaceEditor', { id: edit.place_id })
          }
        />
      </Card>
      {Boolean(edit.note) && (
        <FormSection title={t('approvals.editorNote')}>
          <ThemedText>{edit.note}</ThemedText>
        </FormSection>
      )}
      {listChangedFields(edit).map(field => (
        <FormSection
          key={field}
          title={t(`managePlaces.fields.${field}`)}
          hint={field === 'pin' && describePinMove()}
        >
          <View style={styles.sides}>
            <ComparisonSide edit={edit} field={field} />
            <ComparisonSide edit={edit} field={field} isNew />
          </View>
        </FormSection>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    sides: { flexDirection: 'row', gap: 6, margin: -6, marginTop: -4 },
    side: {
      flex: 1,
      gap: 6,
      padding: 8,
      borderRadius: RADIUS.control,
      backgroundColor: colors.sunken,
    },
    newSide: { backgroundColor: colors.tint },
  }),
);
