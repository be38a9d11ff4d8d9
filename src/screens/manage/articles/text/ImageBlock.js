import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../../components/IconButton';
import RemoteImage from '../../../../components/RemoteImage';
import { RADIUS } from '../../../../styles/metrics';
import GrowingInput from './GrowingInput';

function ImageBlock({ block: { key, path, text }, commands }) {
  const { t } = useTranslation();
  return (
    <View style={styles.figure}>
      <RemoteImage
        path={path}
        resizeMode="contain"
        placeholder={null}
        style={styles.image}
      >
        <IconButton
          kind="round"
          icon="trash-can-outline"
          label={t('manageArticles.removeImage')}
          onPress={() => commands.removeImage(key)}
          style={styles.remove}
        />
      </RemoteImage>
      <GrowingInput
        variant="meta"
        label={t('manageArticles.caption')}
        placeholder={t('manageArticles.captionPlaceholder')}
        value={text}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onFocus={commands.disableFormatting}
        onChangeText={caption => commands.changeCaption(key, caption)}
        style={styles.caption}
      />
    </View>
  );
}

export default memo(ImageBlock);

const styles = StyleSheet.create({
  figure: { marginTop: 12, marginBottom: 8 },
  image: { aspectRatio: 4 / 3, borderRadius: RADIUS.card },
  remove: { position: 'absolute', top: 8, right: 8 },
  caption: { paddingVertical: 10 },
});
