import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDistanceMetres, formatDistance } from '@civar/domain/distance';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';
import FieldComparison from '../kit/comparison/FieldComparison';
import FormSection from '../kit/FormSection';
import { listChangedFields } from './changedFields';
import EditRow from './EditRow';

/** Shows the old and new value of each field in `edit` side by side. */
export default function EditComparison({ edit }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const describePinMove = () =>
    t('approvals.moved', {
      distance: formatDistance(
        getDistanceMetres(edit.previous, edit.changes),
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
          <FieldComparison
            field={field}
            placeName={edit.place.name}
            oldLabel={t('approvals.old')}
            oldValues={edit.previous}
            newLabel={t('approvals.new')}
            newValues={edit.changes}
            style={styles.sides}
          />
        </FormSection>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { margin: -6, marginTop: -4 },
});
