import { type ReactNode, createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';
import type { TextDirection } from '../../../core/lib';

const DirectionContext = createContext<TextDirection>('ltr');

export const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

export function useDirection(): TextDirection {
  return use(DirectionContext);
}

interface DirectionViewProps extends ViewProps {
  direction: TextDirection;
  language?: string;
}

/** Lays out its descendants in `direction` at once, whereas `I18nManager` would need a restart. */
export function DirectionView({ direction, language, style, ...props }: DirectionViewProps): ReactNode {
  // Phones read the style, and React Native for Web resolves start and end from `dir`.
  const htmlAttributes = { dir: direction, lang: language };
  return (
    <DirectionContext value={direction}>
      <View {...props} {...htmlAttributes} style={[style, { direction }]} />
    </DirectionContext>
  );
}
