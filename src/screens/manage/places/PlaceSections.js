import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getCategoryName } from '@civar/domain/format/categories';
import { MAX_PHOTOS } from '@civar/domain/schemas/place';
import FormField from '../../../components/form/FormField';
import RoleGate from '../../../components/RoleGate';
import { selectCategories } from '../../../redux/guide';
import { CATEGORY_ICONS } from '../../../utils/categories';
import FormSection from '../kit/FormSection';
import PhotosField from '../kit/fields/PhotosField';
import SelectField from '../kit/fields/SelectField';
import HoursField from './HoursField';
import LocationFields from './LocationFields';

/** The sections that the owner's and the admin's form share. */
export default function PlaceSections({ form }) {
  const { t } = useTranslation();
  const categoryOptions = useSelector(selectCategories).map(category => ({
    value: category.id,
    label: getCategoryName(category, t),
    icon: CATEGORY_ICONS[category.kind].icon,
  }));
  const bindField = name => ({
    form,
    name,
    label: t(`managePlaces.fields.${name}`),
  });

  return (
    <>
      <FormSection title={t('managePlaces.details')}>
        <FormField {...bindField('name')} autoCapitalize="words" />
        <RoleGate minimumRole="admin">
          <SelectField
            {...bindField('category_id')}
            options={categoryOptions}
          />
        </RoleGate>
        <FormField {...bindField('description')} multiline />
        <FormField
          {...bindField('phone')}
          icon="phone-outline"
          inputMode="tel"
        />
        <FormField
          {...bindField('website')}
          icon="web"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
      <FormSection title={t('place.location')}>
        <LocationFields form={form} />
      </FormSection>
      <FormSection
        title={t('managePlaces.fields.photos')}
        hint={t('managePlaces.photosHint')}
      >
        <PhotosField form={form} name="photos" limit={MAX_PHOTOS} />
      </FormSection>
      <FormSection title={t('managePlaces.fields.hours')}>
        <HoursField form={form} name="hours" />
      </FormSection>
    </>
  );
}
