import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import { selectDraft } from '../../../redux/slices/drafts';
import { CARD_GAP } from '../../../styles/metrics';
import { getDraftKey } from '../kit/useDraftForm';

/** Offers to resume a new article of `type` that exists only on this phone. */
export default function UnsentArticleBanner({ type, onResume }) {
  const { t } = useTranslation();
  const title = useSelector(state => {
    const draft = selectDraft(state, getDraftKey(type));
    return draft && (draft.changes.title || t('manageArticles.untitled'));
  });
  if (!title) {
    return null;
  }
  return (
    <Banner
      icon="history"
      title={title}
      hint={t('manageArticles.unsentHint')}
      action={{ label: t('manageArticles.resume'), onPress: onResume }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: CARD_GAP },
});
