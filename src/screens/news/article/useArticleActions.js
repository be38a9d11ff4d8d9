import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useLinks } from '../../../hooks/useLinks';
import {
  articleSaveToggled,
  selectIsArticleSaved,
} from '../../../redux/slices/reading';
import { showToast } from '../../../utils/toast';

/** Returns the article header's text size, save and share buttons. */
export function useArticleActions(article, onTextSizePress) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { share } = useLinks();
  const isSaved = useSelector(state =>
    selectIsArticleSaved(state, article?.id),
  );

  function toggleSaved() {
    dispatch(articleSaveToggled(article));
    if (!isSaved) {
      showToast('ok', t('news.saved.added'), t('news.saved.addedHint'));
    }
  }

  return [
    {
      icon: 'format-size',
      label: t('news.textSize.title'),
      onPress: onTextSizePress,
    },
    {
      icon: isSaved ? 'bookmark' : 'bookmark-outline',
      label: t(isSaved ? 'news.saved.remove' : 'news.saved.add'),
      active: isSaved,
      onPress: toggleSaved,
    },
    {
      icon: 'share-variant-outline',
      label: t('common.share'),
      onPress: () => share([article.title], 'article', article.id),
    },
  ];
}
