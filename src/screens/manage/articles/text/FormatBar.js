import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { toggleEmphasis } from '@civar/domain/editor/emphasis';
import { toggleLineStyle } from '@civar/domain/editor/lineStyles';
import { insertLink } from '@civar/domain/editor/link';
import IconButton from '../../../../components/IconButton';
import ThemedText from '../../../../components/ThemedText';
import { useImageUpload } from '../../../../hooks/useImageUpload';
import { useBottomInset } from '../../../../hooks/useKeyboard';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import LinkSheet from './LinkSheet';

const MAX_IMAGES_PER_PICK = 10;
const BUTTONS_WIDTH = 360;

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

const FormatToggle = memo(({ format, isActive, disabled, commands }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, icon, toggle } = format;
  return (
    <IconButton
      role="checkbox"
      aria-checked={isActive}
      icon={icon}
      color={isActive ? 'onBrand' : 'ink'}
      label={t(`manageArticles.format.${name}`)}
      disabled={disabled}
      onPress={() => commands.formatText(state => toggle(state, name))}
      style={isActive && styles.active}
    />
  );
});

/** The formatting buttons, pinned above the keyboard. */
export default function FormatBar({
  editor: { canFormat, activeFormats, commands },
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const [isLinkSheetOpen, setLinkSheetOpen] = useState(false);
  const { pickAndUpload, progress } = useImageUpload();
  const isScrollable = useWindowDimensions().width < BUTTONS_WIDTH;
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
        contentContainerStyle={[
          styles.buttons,
          isScrollable && styles.scrollable,
        ]}
      >
        <IconButton
          icon="image-plus-outline"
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
        {FORMATS.map(format => (
          <FormatToggle
            key={format.name}
            format={format}
            isActive={activeFormats.includes(format.name)}
            disabled={!canFormat}
            commands={commands}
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

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderColor: colors.line },
    progress: { padding: 6, backgroundColor: colors.tint },
    buttons: { flexGrow: 1, justifyContent: 'space-evenly', padding: 4 },
    // The gap clips a button at the edge, which shows that the bar scrolls.
    scrollable: { gap: 4 },
    active: { borderRadius: RADIUS.control, backgroundColor: colors.action },
  }),
);
