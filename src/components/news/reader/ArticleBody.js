import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseMarkdown } from '@civar/domain/markdown/parser';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import Icon from '../../Icon';
import RemoteImage from '../../RemoteImage';
import RichText from './RichText';

const HEADING_VARIANTS = { 2: 'headline', 3: 'section' };
const LIST_MARKERS = { bullet: '•', dash: '–' };
const DEFAULT_IMAGE_SIZE = { width: 4, height: 3 };

function Paragraph({ block, variant }) {
  return <RichText selectable spans={block.spans} variant={variant} />;
}

function Heading({ block: { spans, level } }) {
  return (
    <RichText
      selectable
      spans={spans}
      variant={HEADING_VARIANTS[level]}
      heading={level}
      style={useStyles().heading}
    />
  );
}

function List({ block: { items, marker, start }, ...context }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map((blocks, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <RichText
            spans={[{ text: LIST_MARKERS[marker] ?? `${start + index}.` }]}
            variant={context.variant}
            font="black"
            color="link"
            style={styles.marker}
          />
          <View style={[styles.list, styles.listItemBody]}>
            <Blocks blocks={blocks} {...context} />
          </View>
        </View>
      ))}
    </View>
  );
}

function PullQuote({ block: { blocks, attribution }, imageSizes }) {
  return (
    <View style={useStyles().quote}>
      <Icon name="format-quote-open" size={36} color="brand" />
      <Blocks blocks={blocks} variant="quote" imageSizes={imageSizes} />
      {Boolean(attribution) && (
        <RichText
          spans={[{ text: attribution }]}
          variant="label"
          color="link"
        />
      )}
    </View>
  );
}

function Figure({ block: { path, caption }, imageSizes }) {
  const styles = useStyles();
  const { width, height } = imageSizes?.[path] ?? DEFAULT_IMAGE_SIZE;
  return (
    <View style={styles.figure}>
      <RemoteImage
        path={path}
        size="large"
        style={[styles.image, { aspectRatio: width / height }]}
      />
      {Boolean(caption) && (
        <RichText
          selectable
          spans={[{ text: caption }]}
          variant="meta"
          color="muted"
        />
      )}
    </View>
  );
}

function Rule() {
  return <View role="separator" style={useStyles().rule} />;
}

const BLOCK_COMPONENTS = {
  paragraph: Paragraph,
  heading: Heading,
  list: List,
  quote: PullQuote,
  image: Figure,
  rule: Rule,
};

function Blocks({ blocks, ...context }) {
  return blocks.map((block, index) => {
    const Block = BLOCK_COMPONENTS[block.type];
    return <Block key={index} block={block} {...context} />;
  });
}

/** Renders the Markdown `body`. `imageSizes` maps image paths to dimensions. */
function ArticleBody({ body, imageSizes }) {
  const blocks = useMemo(() => parseMarkdown(body), [body]);
  return (
    <View style={useStyles().body}>
      <Blocks blocks={blocks} variant="article" imageSizes={imageSizes} />
    </View>
  );
}

export default memo(ArticleBody);

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    body: { gap: 16 },
    heading: { marginTop: 8, marginBottom: -4 },
    list: { gap: 8 },
    listItem: { flexDirection: 'row', gap: 8 },
    listItemBody: { flex: 1 },
    marker: { minWidth: 18, textAlign: 'center' },
    quote: {
      gap: 8,
      padding: 20,
      paddingTop: 12,
      borderRadius: RADIUS.card,
      backgroundColor: colors.tint,
    },
    figure: { gap: 8, marginVertical: 4 },
    image: { borderRadius: RADIUS.card },
    rule: {
      alignSelf: 'center',
      width: 48,
      height: 3,
      marginVertical: 12,
      borderRadius: 2,
      backgroundColor: colors.brand,
    },
  }),
);
