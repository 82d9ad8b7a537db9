import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { type ColorName, type IconName, SIZES, useColors } from '../../theme';
import { MIRRORED_STYLE, useDirection } from './DirectionView';

const DIRECTIONAL_ICON_PATTERN = /-(left|right)$|^(undo|format-list|truck-outline|walk)/;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Without this, the first icons would appear after the screen around them. */
export function loadIconFont(): Promise<void> {
  return MaterialCommunityIcons.loadFont();
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, color = 'text', size = SIZES.icon }: IconProps): ReactNode {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={isMirrored && MIRRORED_STYLE}
    />
  );
}
