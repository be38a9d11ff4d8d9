import { getInitials } from '@civar/domain/format/text';
import RemoteImage from './RemoteImage';
import ThemedText from './ThemedText';

const TONES = ['plum', 'teal', 'info', 'ok', 'link', 'warn'];

const pickTone = name =>
  TONES[(name.codePointAt(0) + name.length) % TONES.length];

/** Renders the image at `path`, or the initials of `name` without one. */
export default function Avatar({
  name,
  path,
  size = 40,
  tone = pickTone(name),
}) {
  const fontSize = Math.max(12, size * 0.36);
  return (
    <RemoteImage
      path={path}
      size="small"
      tone={tone}
      style={{ width: size, height: size, borderRadius: size / 2 }}
      placeholder={
        <ThemedText
          font="black"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: size }}
        >
          {getInitials(name)}
        </ThemedText>
      }
    />
  );
}
