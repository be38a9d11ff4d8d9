import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import IconButton from '../../../../components/IconButton';
import Screen from '../../../../components/layout/Screen';
import { ScreenScroll } from '../../../../components/layout/scrollViews';
import { ARTICLE_GUTTER } from '../../../../components/news/reader/ArticleReader';
import { ConflictBanner, RestoredBanner } from '../../kit/draftBanners';
import { useArticleEditor } from '../EditorContext';
import BodyBlocks from './BodyBlocks';
import FormatBar from './FormatBar';
import LengthNotice from './LengthNotice';
import TitleField from './TitleField';
import { useBodyEditor } from './useBodyEditor';
import { useBodySync } from './useBodySync';

function HeaderActions({
  editor: { canUndo, canRedo, commands },
  onPreview,
  onNext,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <IconButton
        icon="undo"
        label={t('manageArticles.undo')}
        disabled={!canUndo}
        onPress={commands.undoChange}
      />
      <IconButton
        icon="redo"
        label={t('manageArticles.redo')}
        disabled={!canRedo}
        onPress={commands.redoChange}
      />
      <IconButton
        icon="eye-outline"
        label={t('manageArticles.preview')}
        onPress={onPreview}
      />
      <Button
        compact
        label={t('manageArticles.next')}
        onPress={onNext}
        style={styles.next}
      />
    </View>
  );
}

/** The editor's first step: a full page for the title and the body. */
export default function TextScreen({ navigation }) {
  const { article, form } = useArticleEditor();
  const editor = useBodyEditor(form.getValues('body'));
  const flushBody = useBodySync(form, editor);

  function openPreview() {
    flushBody();
    navigation.navigate('ArticlePreview');
  }

  async function openPublishing() {
    flushBody();
    if (await form.trigger('title', { shouldFocus: true })) {
      navigation.navigate('ArticlePublishing');
    }
  }

  return (
    <Screen
      white
      hasBack
      trailing={
        <HeaderActions
          editor={editor}
          onPreview={openPreview}
          onNext={openPublishing}
        />
      }
    >
      <ConflictBanner form={form} />
      <ScreenScroll
        keyboardDismissMode="interactive"
        contentStyle={styles.page}
      >
        <RestoredBanner form={form} />
        <TitleField
          form={form}
          autoFocus={!article.id && !form.isRestored}
          onFocus={editor.commands.disableFormatting}
          onSubmitEditing={editor.commands.focusStart}
        />
        <BodyBlocks editor={editor} />
      </ScreenScroll>
      <LengthNotice form={form} />
      <FormatBar editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  next: { minWidth: 76, marginLeft: 8 },
  page: { paddingHorizontal: ARTICLE_GUTTER, paddingBottom: 24 },
});
