import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Action, useContentInsets } from '../../hooks';
import { RADIUS, SIZES, SPACING, createStyleHook } from '../../theme';
import { Button, Column } from '../base';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Snackbar } from './Snackbar';

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Stays above the keyboard and the safe area; holds the screen's primary action. */
  footer?: ReactNode;
  /** A list's primary action. */
  floatingAction?: Action | false;
  children: ReactNode;
}

export function Screen({ footer, floatingAction, children, ...headerProps }: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const { top, horizontal, bottom } = useContentInsets();
  return (
    <View
      testID={`screen-${useRoute().name}`}
      style={[styles.screen, { paddingTop: top, paddingHorizontal: horizontal }]}
    >
      <View style={[styles.body, styles.centered]}>
        <ScreenHeader {...headerProps} />
        {children}
        <Column style={styles.overlay}>
          <Snackbar />
          {floatingAction && <Button icon="plus" {...floatingAction} style={styles.floatingButton} />}
        </Column>
      </View>
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottom }]}>
        {footer ? (
          <Column gap="sm" style={[styles.footerContent, styles.centered]}>
            {footer}
          </Column>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  centered: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  overlay: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    bottom: SPACING.lg,
    pointerEvents: 'box-none',
  },
  floatingButton: {
    alignSelf: 'flex-end',
    minHeight: SIZES.floatingButton,
    paddingEnd: SPACING.xl,
    borderRadius: RADIUS.lg,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
  footer: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
