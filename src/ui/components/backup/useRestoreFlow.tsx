import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type RestoreSource,
  type ValidatedBackup,
  discardBackup,
  validateBackup,
} from '../../../core/backup';
import { useFeedback, usePlatform } from '../../hooks';
import { RestoreDialog, type RestoreDialogProps } from './RestoreDialog';

export type BackupInstaller = (backup: ValidatedBackup) => Promise<void>;

interface RestoreFlow {
  restoreFromFile: () => Promise<void>;
  restoreFromSource: (source: RestoreSource) => Promise<void>;
  /** The caller renders it. */
  warningDialog: ReactNode;
}

/** Validates a backup, warns of what it replaces, and passes it to `installBackup`. It needs no open store. */
export function useRestoreFlow(installBackup: BackupInstaller): RestoreFlow {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { runWithProgress, showMessage } = useFeedback();
  const [warning, setWarning] = useState<RestoreDialogProps | null>(null);

  async function restoreFromSource(source: RestoreSource): Promise<void> {
    const backup = await runWithProgress(t('backup.restore.checking'), (reportProgress) =>
      validateBackup(platform, source, { reportProgress }),
    );
    try {
      const isConfirmed = await new Promise<boolean>((onAnswer) => setWarning({ backup, onAnswer }));
      setWarning(null);
      if (!isConfirmed) return;
      await runWithProgress(t('backup.restore.progress'), () => installBackup(backup));
      showMessage(t('backup.restore.done'));
    } finally {
      await discardBackup(platform, backup);
    }
  }

  async function restoreFromFile(): Promise<void> {
    const file = await platform.filePicker.pickFile('any');
    if (file) await restoreFromSource(file);
  }

  return { restoreFromFile, restoreFromSource, warningDialog: warning && <RestoreDialog {...warning} /> };
}
