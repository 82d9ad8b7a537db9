import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Question } from '../../hooks';
import { Button, Column, Text } from '../base';
import { Dialog } from './Dialog';

export interface QuestionDialogProps extends Question<unknown> {
  onAnswer: (value?: unknown) => void;
}

export function QuestionDialog({
  title,
  message,
  choices,
  cancelLabel,
  onAnswer,
}: QuestionDialogProps): ReactNode {
  const { t } = useTranslation();
  const dismissal = {
    label: cancelLabel ?? t(choices.length > 0 ? 'common.cancel' : 'common.ok'),
    value: undefined,
  };
  const buttons = [dismissal, ...choices].map(({ value, ...button }) => (
    <Button key={button.label} {...button} variant="text" onPress={() => onAnswer(value)} />
  ));
  return (
    <Dialog
      title={title}
      onDismiss={() => onAnswer()}
      buttons={
        buttons.length > 2 ? (
          <Column gap="xxs" style={styles.stackedButtons}>
            {buttons}
          </Column>
        ) : (
          buttons
        )
      }
    >
      <Text color="neutral">{message}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stackedButtons: { flexDirection: 'column-reverse', alignItems: 'flex-end', maxWidth: '100%' },
});
