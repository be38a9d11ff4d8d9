import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSavePlaceMutation } from '../../../../api/manage/places';
import Button from '../../../../components/Button';
import FormField from '../../../../components/form/FormField';
import BottomSheet from '../../../../components/modals/BottomSheet';
import { selectCategories } from '../../../../redux/guide';
import LocationFields from '../../places/LocationFields';
import { usePrefilledPlaceForm } from '../../places/usePlaceForm';
import { isPharmacyCategory } from '../usePharmacyPredicate';

/** Publishes a pharmacy prefilled from `row`, and passes it to `onCreate`. */
export default function NewPharmacySheet({ visible, row, onCreate, onClose }) {
  const { t } = useTranslation();
  const category = useSelector(selectCategories).find(isPharmacyCategory);
  const [savePlace, { isLoading }] = useSavePlaceMutation();
  const form = usePrefilledPlaceForm({
    ...row.details,
    ...row.new_pharmacy,
    category_id: category?.id,
  });

  const publishPharmacy = form.submit(
    values => savePlace({ ...values, status: 'published' }),
    pharmacy => {
      onClose();
      onCreate(pharmacy);
    },
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('roster.newPharmacy.title')}
      subtitle={t(
        category ? 'roster.newPharmacy.hint' : 'roster.newPharmacy.noCategory',
      )}
      // Rows edited during the request would be overwritten by `onCreate`.
      onClose={() => !isLoading && onClose()}
      footer={
        <Button
          label={t('manage.form.publish')}
          busy={isLoading}
          disabled={!category || !visible}
          onPress={publishPharmacy}
        />
      }
    >
      <FormField
        form={form}
        name="name"
        label={t('managePlaces.fields.name')}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="phone"
        label={t('managePlaces.fields.phone')}
        icon="phone-outline"
        inputMode="tel"
      />
      <LocationFields form={form} />
    </BottomSheet>
  );
}
