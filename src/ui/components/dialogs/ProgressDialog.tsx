import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../theme';
import { Button, ProgressBar } from '../base';
import { Dialog } from './Dialog';

export interface ProgressDialogProps {
  title: string;
  fraction?: number;
  onCancel?: () => void;
}

export function ProgressDialog({ title, fraction, onCancel }: ProgressDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      buttons={onCancel && <Button variant="text" label={t('common.cancel')} onPress={onCancel} />}
    >
      <View style={{ paddingVertical: SPACING.md }}>
        <ProgressBar label={title} fraction={fraction} />
      </View>
    </Dialog>
  );
}
