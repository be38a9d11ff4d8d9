const FILLS = { link: 'tint', muted: 'sunken', onBrand: 'action' };

/** Returns the background colour paired with the text colour token `tone`. */
export const getFillColor = (colors, tone) =>
  colors[FILLS[tone] ?? `${tone}Fill`];

/** Sets alpha to 0. On iOS, a gradient to 'transparent' passes through grey. */
export const toTransparent = color => `${color.slice(0, 7)}00`;
