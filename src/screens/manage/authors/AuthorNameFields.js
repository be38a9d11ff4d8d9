import { useTranslation } from 'react-i18next';
import FormField from '../../../components/form/FormField';

export default function AuthorNameFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('manageAuthors.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="beat"
        label={t('manageAuthors.beat')}
        hint={t('manageAuthors.beatHint')}
      />
    </>
  );
}
