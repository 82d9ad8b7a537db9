import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

/** The padded, scrolling body of a screen that holds no long list. */
export function ScrollContent(props: ComponentProps<typeof ScrollView>): ReactNode {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
