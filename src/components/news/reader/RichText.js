import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { APP_SCHEME } from '@civar/domain/links';
import { selectPublicUrl } from '../../../api/home';
import { useLinks } from '../../../hooks/useLinks';
import { parseAppLink } from '../../../navigation/openLink';
import { usePushScreen } from '../../../navigation/usePushScreen';
import ThemedText from '../../ThemedText';
import { useScaledTextStyle } from './textSizes';

/** Returns undefined if the span inherits its parent's font. */
function getSpanFont({ bold, italic }, variant) {
  if (!bold && !italic) {
    return undefined;
  }
  if (variant === 'quote') {
    return bold ? 'boldItalic' : 'regular';
  }
  if (variant === 'article' && !bold) {
    return 'italic';
  }
  return italic ? 'boldItalic' : 'bold';
}

/** Links to the town's own pages open in the app; others leave it. */
function LinkSpan({ href, ...props }) {
  const pushScreen = usePushScreen();
  const { open } = useLinks();
  const publicUrl = useSelector(selectPublicUrl);

  function openHref() {
    const route = parseAppLink(href.replace(`${publicUrl}/`, APP_SCHEME));
    if (route) {
      pushScreen(route.name, route.params);
    } else {
      open(href);
    }
  }

  return (
    <ThemedText
      {...props}
      role="link"
      color="link"
      onPress={openHref}
      style={styles.link}
    />
  );
}

/** Renders Markdown `spans` as one text. Other props go to `ThemedText`. */
export default function RichText({ spans, variant, style, ...props }) {
  const scaledStyle = useScaledTextStyle(variant);
  return (
    <ThemedText variant={variant} {...props} style={[scaledStyle, style]}>
      {spans.map((span, index) => {
        const font = getSpanFont(span, variant);
        if (!font && !span.href) {
          return span.text;
        }
        const Span = span.href ? LinkSpan : ThemedText;
        return (
          <Span key={index} variant={null} font={font} href={span.href}>
            {span.text}
          </Span>
        );
      })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
