import { useSelector } from 'react-redux';
import { selectTextSize } from '../../../redux/slices/reading';
import { VARIANTS } from '../../../styles/typography';

const TEXT_SCALES = { small: 0.89, medium: 1, large: 1.22 };

export const TEXT_SIZES = Object.keys(TEXT_SCALES);

/** Returns the font metrics of `variant` at the reader's chosen text size. */
export function useScaledTextStyle(variant) {
  const scale = TEXT_SCALES[useSelector(selectTextSize)];
  const { fontSize, lineHeight } = VARIANTS[variant];
  return {
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  };
}
