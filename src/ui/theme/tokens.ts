import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 10, md: 14, lg: 16, xl: 24 };
export const SIZES = {
  touchTarget: 48,
  floatingButton: 56,
  avatar: 40,
  largeAvatar: 64,
  smallIcon: 18,
  icon: 22,
  maxContentWidth: 720,
};

export const TYPOGRAPHY = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: '500' },
  headline: { fontSize: 21, lineHeight: 28, fontWeight: '500' },
  title: { fontSize: 17, lineHeight: 24, fontWeight: '500' },
  input: { fontSize: 16, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13.5, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
