import { Platform } from 'react-native';

// iOS needs fontStyle to render an italic family. Android falls back to the
// system font if fontStyle or fontWeight is set.
const italicStyle = Platform.select({ ios: { fontStyle: 'italic' } });
// A nested Text would otherwise inherit italicStyle.
const uprightStyle = Platform.select({ ios: { fontStyle: 'normal' } });

export const FONTS = {
  regular: { fontFamily: 'Lato-Regular', ...uprightStyle },
  italic: { fontFamily: 'Lato-Italic', ...italicStyle },
  bold: { fontFamily: 'Lato-Bold' },
  boldItalic: { fontFamily: 'Lato-BoldItalic', ...italicStyle },
  black: { fontFamily: 'Lato-Black' },
};

const createVariant = (font, fontSize, lineHeight) => ({
  ...FONTS[font],
  fontSize,
  lineHeight,
});

export const VARIANTS = {
  display: createVariant('black', 28, 34),
  headline: createVariant('black', 22, 28),
  section: createVariant('black', 18, 24),
  overline: { ...createVariant('black', 12, 16), letterSpacing: 0.7 },
  quote: createVariant('italic', 23, 31),
  header: createVariant('bold', 20, 26),
  button: createVariant('bold', 17, 22),
  title: createVariant('bold', 16, 21),
  strong: createVariant('bold', 15, 20),
  label: createVariant('bold', 14, 20),
  badge: createVariant('bold', 12, 16),
  article: createVariant('regular', 18, 29),
  body: createVariant('regular', 15, 22),
  meta: createVariant('regular', 13, 18),
  caption: createVariant('regular', 12, 16),
};
