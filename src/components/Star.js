import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../styles/theme';

const OUTLINE =
  'M12 2.6l2.9 6 6.5.9-4.7 4.6 1.1 6.5L12 17.5l-5.8 3.1 1.1-6.5L2.6 9.5l6.5-.9z';

/** A star filled from the left by `fraction`, from 0 to 1. */
export default function Star({ size = 15, fraction = 1 }) {
  const { colors } = useTheme();
  const id = useId();
  const solidFill = { 0: 'none', 1: colors.brand }[fraction];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {!solidFill && (
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={fraction} stopColor={colors.brand} />
            <Stop offset={fraction} stopColor={colors.brand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
      )}
      <Path
        d={OUTLINE}
        fill={solidFill ?? `url(#${id})`}
        stroke={colors.star}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
