import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { createDailyRestorePoint, runAutomaticBackup } from '../../core/backup';
import type { Store } from '../../core/database';
import { RESTORE_POINTS_QUERY_KEY } from '../components/backup/RestoreOptions';
import { useFeedback, usePlatform, useToday } from '../hooks';
import { translateError } from '../i18n';

/** Leaves the disk to Home and to the trader's first taps. */
const START_DELAY_MS = 5_000;

/** Makes the daily restore point and automatic backup after launch, and on each new day. */
export function useDailyMaintenance(store: Store): void {
  const { t } = useTranslation();
  const { backupDirectories } = usePlatform();
  const { showMessage } = useFeedback();
  const queryClient = useQueryClient();
  const today = useToday();

  const runMaintenance = useEffectEvent(async () => {
    // A snackbar, because a dialog would interrupt whatever the trader has started.
    const showFailure = (error: unknown): void =>
      showMessage(t('backup.dailyFailure', { cause: translateError(t, error) }));
    if (backupDirectories) await runAutomaticBackup(store, backupDirectories).catch(showFailure);
    await createDailyRestorePoint(store).catch(showFailure);
    await queryClient.invalidateQueries({ queryKey: RESTORE_POINTS_QUERY_KEY });
  });

  useEffect(() => {
    const timer = setTimeout(() => void runMaintenance(), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store, today]);
}
