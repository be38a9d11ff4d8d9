const sharedColors = {
  brand: '#F7941E',
  action: '#FF9A3E',
  brandLight: '#FFB366',
  onBrand: '#2B2B2B',
  sign: '#FFFFFF',
  signFill: '#D22F2F',
  match: '#2B2B2B',
  matchFill: '#FFDFB8',
  // Colours used over images are the same in both themes.
  onCover: '#2B2B2B',
  onCoverFill: '#FFFFFF',
  onDeep: '#FFFFFF',
  deep: ['#2B1C3E', '#103A3E', '#4E201A'],
  scrim: '#00000080',
};

export const light = {
  ...sharedColors,
  bg: '#F8F9FA',
  surface: '#FFFFFF',
  sunken: '#F0F3F4',
  tint: '#FFF5ED',
  line: '#E8EAED',
  outline: '#8A9094',
  ink: '#2B2B2B',
  muted: '#636E72',
  link: '#AD4E00',
  star: '#D97400',
  shadow: '#2B2B2B0F',
  ok: '#17703F',
  okFill: '#E8F5E9',
  bad: '#B92323',
  badFill: '#FFEBEE',
  warn: '#7A5200',
  warnFill: '#FFF3D1',
  info: '#1D5F96',
  infoFill: '#E7F1FA',
  teal: '#11696C',
  tealFill: '#E0F4F2',
  plum: '#6B429B',
  plumFill: '#F1EAFA',
};

export const dark = {
  ...sharedColors,
  bg: '#151413',
  surface: '#22201E',
  sunken: '#2F2C29',
  tint: '#3A2A19',
  line: '#3A3632',
  outline: '#857E76',
  ink: '#F5F1EC',
  muted: '#B5AEA6',
  link: '#FFB366',
  star: '#FFB366',
  shadow: '#00000000',
  ok: '#7FD9A2',
  okFill: '#1A3324',
  bad: '#FF9C94',
  badFill: '#42201E',
  warn: '#F5CF70',
  warnFill: '#3A2F12',
  info: '#94C8F5',
  infoFill: '#1A2D3E',
  teal: '#7DD6D3',
  tealFill: '#153233',
  plum: '#CDB2F2',
  plumFill: '#2F2542',
};

const FILLS = { link: 'tint', muted: 'sunken', onBrand: 'action' };

/** Returns the background colour paired with the text colour token `tone`. */
export const getFillColor = (colors, tone) =>
  colors[FILLS[tone] ?? `${tone}Fill`];

/** Sets alpha to 0. On iOS, a gradient to 'transparent' passes through grey. */
export const toTransparent = color => `${color.slice(0, 7)}00`;
