import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ImageBlock from './ImageBlock';
import TextBlock from './TextBlock';

export default function BodyBlocks({ editor: { blocks, focus, commands } }) {
  const { t } = useTranslation();
  const label = t('manageArticles.body');
  const placeholder = t(
    blocks.length === 1
      ? 'manageArticles.bodyPlaceholder'
      : 'manageArticles.continuePlaceholder',
  );
  return (
    <View style={styles.blocks}>
      {blocks.map(block =>
        block.type === 'image' ? (
          <ImageBlock key={block.key} block={block} commands={commands} />
        ) : (
          <TextBlock
            key={block.key}
            block={block}
            label={label}
            placeholder={placeholder}
            focus={focus?.key === block.key ? focus : null}
            isLast={block === blocks.at(-1)}
            commands={commands}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { flexGrow: 1 },
});
