import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { detectDirection } from '../../../core/lib';
import { type IconName, SIZES, type Tone, mapTokens, useBackgroundStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_SIZES = { small: SIZES.avatar, medium: SIZES.touchTarget, large: SIZES.largeAvatar };

type AvatarProps = ({ name: string } | { icon: IconName }) & {
  tone?: Tone;
  size?: keyof typeof AVATAR_SIZES;
};

/** A rounded square with an icon or the initials of `name`. */
export function Avatar({ tone = 'primary', size = 'small', ...content }: AvatarProps): ReactNode {
  const backgroundStyle = useBackgroundStyles()[`${tone}Container`];
  return (
    <View aria-hidden style={[styles[size], backgroundStyle]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={tone} size={AVATAR_SIZES[size] * 0.52} />
      ) : (
        <Text variant="label" color={tone} allowFontScaling={false}>
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  // Two Arabic letters would join into an unintended word.
  const initialCount = detectDirection(name) === 'rtl' ? 1 : 2;
  return words
    .slice(0, initialCount)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

const styles = StyleSheet.create(
  mapTokens(AVATAR_SIZES, (size) => ({
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
  })),
);
