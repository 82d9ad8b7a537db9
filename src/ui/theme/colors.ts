export const LIGHT_COLORS = {
  background: '#F4F6F5',
  surface: '#FFFFFF',
  outline: '#E1E6E4',
  controlOutline: '#C2CBC8',
  backdrop: '#16201E73',
  shadow: '#16201E40',
  text: '#16201E',
  neutral: '#55615E',
  neutralContainer: '#E6EAE9',
  primary: '#0B6B5D',
  primaryContainer: '#E3F2EE',
  onPrimary: '#FFFFFF',
  selection: '#CFE9E2',
  hero: '#0B6B5D',
  onHero: '#FFFFFF',
  onHeroMuted: '#CFE9E2',
  warning: '#7A4A00',
  warningContainer: '#FFF0D4',
  info: '#1C4FA1',
  infoContainer: '#E0EBFC',
  success: '#17662F',
  successContainer: '#DDF3E1',
  danger: '#B3261E',
  dangerContainer: '#FCE6E4',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A meaning with a foreground colour and a `…Container` background. */
export type Tone = 'neutral' | 'primary' | 'warning' | 'info' | 'success' | 'danger';

export const DARK_COLORS: Colors = {
  background: '#0E1413',
  surface: '#18211F',
  outline: '#283431',
  controlOutline: '#475551',
  backdrop: '#000000A6',
  shadow: '#00000080',
  text: '#E6EDEB',
  neutral: '#A3B1AD',
  neutralContainer: '#283431',
  primary: '#7BD7C4',
  primaryContainer: '#163832',
  onPrimary: '#00302A',
  selection: '#1D4A42',
  hero: '#0D574C',
  onHero: '#FFFFFF',
  onHeroMuted: '#BFE2DA',
  warning: '#F6C777',
  warningContainer: '#3D2D0E',
  info: '#A9C7FA',
  infoContainer: '#182F54',
  success: '#8FD9A1',
  successContainer: '#16381F',
  danger: '#FFB4AB',
  dangerContainer: '#4D1D19',
};
