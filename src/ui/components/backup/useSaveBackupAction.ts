import { useTranslation } from 'react-i18next';
import { confirmBackup, createBackup } from '../../../core/backup';
import { type Action, useFeedback, useFileDelivery, useStore } from '../../hooks';

export function useSaveBackupAction(): Action {
  const { t } = useTranslation();
  const store = useStore();
  const { shareFile } = useFileDelivery();
  const { confirmAction, runWithProgress } = useFeedback();

  async function saveBackup(): Promise<void> {
    const backup = await runWithProgress(t('backup.saving'), () => createBackup(store));
    await shareFile(backup);
    // Sharing reports no outcome, so only the trader knows whether the file was stored.
    const isStored = await confirmAction({
      title: t('backup.storedQuestion'),
      message: t('backup.storedMessage', { name: backup.name }),
      confirmLabel: t('backup.stored'),
      cancelLabel: t('backup.notStored'),
    });
    if (isStored) await confirmBackup(store, backup);
  }

  return { label: t('backup.save'), icon: 'content-save-outline', onPress: saveBackup };
}
