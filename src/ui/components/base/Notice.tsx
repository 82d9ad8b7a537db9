import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks';
import { type IconName, SPACING, type Tone, useColors } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Card, Row } from './layout';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  tone: Tone;
  icon?: IconName;
  /** A button with a short label, beside the text. */
  action?: Action;
  children?: ReactNode;
}

/** A tinted remark within a screen, with optional buttons as `children`. */
export function Notice({
  text,
  tone,
  icon = 'information-outline',
  action,
  children,
}: NoticeProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <Card gap="xxs" style={[styles.notice, { backgroundColor, borderColor: backgroundColor }]}>
      <Row gap="md">
        <Icon name={icon} color={tone} />
        <Text color={tone} style={styles.text}>
          {text}
        </Text>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.md },
  text: { flex: 1 },
  action: { maxWidth: '50%', marginVertical: -SPACING.md, marginEnd: -SPACING.lg },
});
