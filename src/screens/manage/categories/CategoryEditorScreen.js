import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { getCategoryName } from '@civar/domain/format/categories';
import { CATEGORY_KINDS, categorySchema } from '@civar/domain/schemas/category';
import {
  useDeleteCategoryMutation,
  useManagedCategoryQuery,
  useSaveCategoryMutation,
} from '../../../api/manage/categories';
import FormField from '../../../components/form/FormField';
import ThemedText from '../../../components/ThemedText';
import { CATEGORY_ICONS } from '../../../utils/categories';
import DeleteButton from '../kit/DeleteButton';
import FormBody from '../kit/FormBody';
import FormScreen from '../kit/FormScreen';
import FormSection from '../kit/FormSection';
import SelectField from '../kit/fields/SelectField';
import SwitchField from '../kit/fields/SwitchField';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import { useDraftForm } from '../kit/useDraftForm';

/** A default name is stored in English, which is what keeps it translated. */
function getStoredName({ kind, name }, t) {
  const key = `categories.${kind}.name`;
  return name === t(key) ? t(key, { lng: 'en' }) : name;
}

function CategoryForm({ category }) {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  const [saveCategory] = useSaveCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const name = category.id && getCategoryName(category, t);
  const form = useDraftForm({
    name: 'category',
    schema: categorySchema,
    record: { ...category, name },
    defaults: { name: '', kind: null, reviews_enabled: false },
  });
  const saveAction = {
    label: t('manage.form.save'),
    onPress: form.submit(
      values => saveCategory({ ...values, name: getStoredName(values, t) }),
      () => closeWithToast(t('manage.form.saved')),
    ),
  };

  return (
    <FormBody form={form} actions={[saveAction]}>
      <FormSection>
        <FormField form={form} name="name" label={t('manageCategories.name')} />
        <SelectField
          form={form}
          name="kind"
          label={t('manageCategories.kind')}
          hint={t('manageCategories.kindHint')}
          options={CATEGORY_KINDS.map(kind => ({
            value: kind,
            label: t(`categories.${kind}.one`),
            icon: CATEGORY_ICONS[kind].icon,
          }))}
        />
        <SwitchField
          form={form}
          name="reviews_enabled"
          label={t('manageCategories.reviews')}
          hint={t('manageCategories.reviewsHint')}
        />
      </FormSection>
      {category.place_count === 0 && (
        <DeleteButton
          form={form}
          label={t('manageCategories.delete')}
          title={t('managePlaces.deleteTitle', { name })}
          message={t('manageCategories.deleteMessage')}
          onDelete={() => deleteCategory(category.id)}
        />
      )}
      {category.place_count > 0 && (
        <ThemedText variant="meta" color="muted" center>
          {t('fieldErrors.has_places')}
        </ThemedText>
      )}
    </FormBody>
  );
}

export default function CategoryEditorScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <FormScreen
      title={t(id ? 'manageCategories.edit' : 'manageCategories.new')}
      query={useManagedCategoryQuery(id ?? skipToken)}
    >
      {category => <CategoryForm category={category} />}
    </FormScreen>
  );
}
