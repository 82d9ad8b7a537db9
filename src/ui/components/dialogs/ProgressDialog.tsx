import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { SPACING } from '../../theme';
import { Button, DirectionView, MIRRORED_STYLE, useDirection } from '../base';
import { Dialog } from './Dialog';

export interface ProgressDialogProps {
  title: string;
  fraction?: number;
  onCancel?: () => void;
}

export function ProgressDialog({ title, fraction, onCancel }: ProgressDialogProps): ReactNode {
  const { t } = useTranslation();
  // Paper's bar only works in the direction that the phone had at launch.
  const launchDirection = I18nManager.getConstants().isRTL ? 'rtl' : 'ltr';
  const isMirrored = useDirection() !== launchDirection;
  return (
    <Dialog
      title={title}
      buttons={onCancel && <Button variant="text" label={t('common.cancel')} onPress={onCancel} />}
    >
      <DirectionView
        direction={launchDirection}
        style={[{ paddingVertical: SPACING.md }, isMirrored && MIRRORED_STYLE]}
      >
        <ProgressBar aria-label={title} indeterminate={fraction === undefined} progress={fraction} />
      </DirectionView>
    </Dialog>
  );
}
