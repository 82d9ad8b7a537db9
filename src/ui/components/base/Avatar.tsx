import type { ReactNode } from 'react';
import { View } from 'react-native';
import { detectDirection } from '../../../core/lib';
import { type IconName, SIZES, type Tone, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type AvatarProps = ({ name: string } | { icon: IconName }) & { tone?: Tone; size?: number };

/** A rounded square with an icon or the initials of `name`. */
export function Avatar({ tone = 'primary', size = SIZES.avatar, ...content }: AvatarProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {'icon' in content ? (
        <Icon name={content.icon} color={tone} size={size * 0.52} />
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
