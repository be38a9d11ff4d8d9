import { useTranslation } from 'react-i18next';
import Screen from '../../../../components/layout/Screen';
import FormBody from '../../kit/FormBody';
import FormSection from '../../kit/FormSection';
import ImageField from '../../kit/fields/ImageField';
import { useArticleEditor } from '../EditorContext';
import AuthorSection from './AuthorSection';
import PlacesSection from './PlacesSection';
import RemovalButtons from './RemovalButtons';
import ScheduleSection from './ScheduleSection';
import TextSummary from './TextSummary';
import { useSubmitActions } from './useSubmitActions';

/** The editor's second step: every field but the text, and the submit actions. */
export default function PublishingScreen({ navigation }) {
  const { t } = useTranslation();
  const { article, form } = useArticleEditor();
  const submitActions = useSubmitActions();
  const previewAction = {
    icon: 'eye-outline',
    label: t('manageArticles.preview'),
    onPress: () => navigation.navigate('ArticlePreview'),
  };

  return (
    <Screen title={t('manageArticles.publishing')} actions={[previewAction]}>
      <FormBody form={form} actions={submitActions}>
        <TextSummary form={form} />
        <AuthorSection />
        <FormSection title={t('manage.images.cover')}>
          <ImageField
            form={form}
            name="cover_url"
            label={t('manage.images.cover')}
          />
        </FormSection>
        <ScheduleSection />
        <PlacesSection form={form} />
        {Boolean(article.id) && <RemovalButtons />}
      </FormBody>
    </Screen>
  );
}
