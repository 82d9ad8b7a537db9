import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type SampleDataStatus,
  countAddedRecords,
  loadSampleData,
  removeSampleData,
} from '../../../core/workflows';
import { Button, Notice } from '../../components';
import { useFeedback, useRestorePoint, useStore } from '../../hooks';

/** Offers sample data on an empty database; once it is loaded, marks it and offers to remove it. */
export function SampleDataControls({ status }: { status: SampleDataStatus }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const saveRestorePoint = useRestorePoint();
  const { confirmAction, runWithProgress, showMessage } = useFeedback();

  function loadWithProgress(): Promise<void> {
    return runWithProgress(t('sampleData.loading'), (reportProgress) =>
      store.runCommand(loadSampleData, { reportProgress }),
    );
  }

  async function confirmRemoval(): Promise<void> {
    const count = await store.runQuery(countAddedRecords);
    const isConfirmed = await confirmAction({
      title: t('sampleData.removeTitle'),
      message: count > 0 ? t('sampleData.removeAddedMessage', { count }) : t('sampleData.removeMessage'),
      confirmLabel: t('sampleData.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveRestorePoint('sampleData');
    await store.runCommand(removeSampleData);
    showMessage(t('sampleData.removed'));
  }

  if (status === 'available')
    return (
      <Button variant="tonal" icon="flask-outline" label={t('sampleData.load')} onPress={loadWithProgress} />
    );
  return (
    status === 'loaded' && (
      <Notice
        tone="info"
        icon="flask-outline"
        text={t('sampleData.notice')}
        action={{ label: t('sampleData.remove'), onPress: confirmRemoval }}
      />
    )
  );
}
