import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../../theme';
import { Button, ProgressBar } from '../base';
import { Dialog } from './Dialog';

export interface ProgressDialogProps {
  title: string;
  fraction?: number;
  onCancel?: () => void;
}

export function ProgressDialog({ title, fraction, onCancel }: ProgressDialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Dialog
      title={title}
      buttons={onCancel && <Button variant="text" label={t('common.cancel')} onPress={onCancel} />}
    >
      <View style={styles.progress}>
        {fraction === undefined ? (
          <ActivityIndicator aria-label={title} color={colors.primary} />
        ) : (
          <ProgressBar label={title} fraction={fraction} />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ progress: { height: SPACING.xxl, justifyContent: 'center' } });
