import { useTranslation } from 'react-i18next';
import { type RestorePointReason, createRestorePoint } from '../../core/backup';
import { AppError, isAppError } from '../../core/lib';
import { useStore } from './contexts';
import { useFeedback } from './useFeedback';

/**
 * Returns a function to await before a sweeping change, outside `runWithProgress`. Where no restore
 * point fits on the device it asks whether to go on, and rejects with `cancelled` if not.
 */
export function useRestorePoint(): (reason: RestorePointReason) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore();
  const { confirmAction, runWithProgress } = useFeedback();

  return async (reason) => {
    try {
      await runWithProgress(t('backup.savingRestorePoint'), () => createRestorePoint(store, reason));
    } catch (error) {
      if (!isAppError(error, 'storageLow')) throw error;
      const isConfirmed = await confirmAction({
        title: t('backup.noRestorePointTitle'),
        message: t('backup.noRestorePointMessage'),
        confirmLabel: t('backup.continue'),
        isDestructive: true,
      });
      if (!isConfirmed) throw new AppError('cancelled', {});
    }
  };
}
