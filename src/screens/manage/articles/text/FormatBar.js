import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { toggleEmphasis } from '@civar/domain/editor/emphasis';
import { toggleLineStyle } from '@civar/domain/editor/lineStyles';
import { insertLink } from '@civar/domain/editor/link';
import IconButton from '../../../../components/IconButton';
import ThemedText from '../../../../components/ThemedText';
import { useImageUpload } from '../../../../hooks/useImageUpload';
import { useBottomInset } from '../../../../hooks/useKeyboard';
import { createThemedStyles } from '../../../../styles/theme';
import LinkSheet from './LinkSheet';

const MAX_IMAGES_PER_PICK = 10;

const FORMATS = [
  { name: 'bold', icon: 'format-bold', toggle: toggleEmphasis },
  { name: 'italic', icon: 'format-italic', toggle: toggleEmphasis },
  { name: 'heading', icon: 'format-size', toggle: toggleLineStyle },
  { name: 'quote', icon: 'format-quote-open', toggle: toggleLineStyle },
  { name: 'bulletList', icon: 'format-list-bulleted', toggle: toggleLineStyle },
  {
    name: 'numberedList',
    icon: 'format-list-numbered',
    toggle: toggleLineStyle,
  },
];

/** The formatting buttons, pinned above the keyboard. */
function FormatBar({ canFormat, commands }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const [isLinkSheetOpen, setLinkSheetOpen] = useState(false);
  const { pickAndUpload, progress } = useImageUpload();
  const isUploading = progress !== null;

  async function addImages() {
    const paths = await pickAndUpload(MAX_IMAGES_PER_PICK);
    if (paths.length > 0) {
      commands.insertImages(paths);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {isUploading && (
        <ThemedText variant="label" color="link" center style={styles.progress}>
          {t('manage.images.progress', { percent: Math.round(progress * 100) })}
        </ThemedText>
      )}
      <ScrollView
        horizontal
        role="toolbar"
        aria-label={t('manageArticles.format.title')}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.buttons}
      >
        <IconButton
          kind="tonal"
          icon="image-plus-outline"
          size={24}
          label={t('manageArticles.format.image')}
          disabled={isUploading}
          onPress={addImages}
        />
        <IconButton
          icon="link-variant"
          label={t('manageArticles.format.link')}
          disabled={!canFormat}
          onPress={() => setLinkSheetOpen(true)}
        />
        {FORMATS.map(({ name, icon, toggle }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`manageArticles.format.${name}`)}
            disabled={!canFormat}
            onPress={() => commands.formatText(state => toggle(state, name))}
          />
        ))}
      </ScrollView>
      <LinkSheet
        visible={isLinkSheetOpen}
        onSubmit={url => commands.formatText(state => insertLink(state, url))}
        onClose={() => setLinkSheetOpen(false)}
      />
    </View>
  );
}

export default memo(FormatBar);

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderColor: colors.line },
    progress: { padding: 6, backgroundColor: colors.tint },
    buttons: { flexGrow: 1, justifyContent: 'space-evenly', padding: 4 },
  }),
);
