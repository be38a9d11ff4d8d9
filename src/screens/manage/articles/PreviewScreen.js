import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { summarizeBody } from '@civar/domain/articles';
import Button from '../../../components/Button';
import Footer from '../../../components/layout/Footer';
import ArticleReader from '../../../components/news/reader/ArticleReader';
import { selectCardsById } from '../../../redux/guide';
import ArticleFooter from '../../../components/news/reader/ArticleFooter';
import ArticleLayout from '../../../components/news/reader/ArticleLayout';
import { useArticleEditor } from './EditorContext';
import { useImageSizes } from './useImageSizes';

/** Returns the form's values in the shape of GET /articles/:id. */
function usePreviewArticle() {
  const { t } = useTranslation();
  const { form, authorsQuery } = useArticleEditor();
  const values = useWatch({ control: form.control });
  const cardsById = useSelector(selectCardsById);
  const summary = useMemo(() => summarizeBody(values.body), [values.body]);
  return {
    ...values,
    title: values.title.trim() || t('manageArticles.untitled'),
    author: authorsQuery.data?.find(({ id }) => id === values.author_id),
    places: values.place_ids.flatMap(id => cardsById.get(id) ?? []),
    reading_minutes: summary.readingMinutes,
    image_sizes: useImageSizes(summary.imagePaths),
    more_from_author: [],
  };
}

export default function PreviewScreen({ navigation }) {
  const { t } = useTranslation();
  const article = usePreviewArticle();
  const openAuthor = () =>
    navigation.navigate('Author', { id: article.author_id });
  const renderFooter = () => (
    <Footer>
      <Button
        compact
        kind="tonal"
        icon="pencil-outline"
        label={t('manageArticles.closePreview')}
        onPress={() => navigation.goBack()}
      />
    </Footer>
  );

  return (
    <ArticleLayout
      query={{ currentData: article }}
      title={t('manageArticles.preview')}
      footer={renderFooter}
    >
      {() => (
        <>
          <ArticleReader article={article} onAuthorPress={openAuthor} />
          <ArticleFooter article={article} onAuthorPress={openAuthor} />
        </>
      )}
    </ArticleLayout>
  );
}
