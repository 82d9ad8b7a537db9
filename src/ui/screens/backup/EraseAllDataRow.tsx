import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseAllData } from '../../../core/workflows';
import { Avatar, ListRow, RowGroup } from '../../components';
import { useAppNavigation, useFeedback, useRestorePoint, useStore } from '../../hooks';

export function EraseAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const saveRestorePoint = useRestorePoint();
  const { confirmAction, runWithProgress, showMessage } = useFeedback();

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('backup.erase.question'),
      message: t('backup.erase.message'),
      confirmLabel: t('backup.erase.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveRestorePoint('erase');
    await runWithProgress(t('backup.erase.progress'), () => store.runCommand(eraseAllData));
    navigation.popToTop();
    showMessage(t('backup.erase.done'));
  }

  return (
    <RowGroup>
      <ListRow
        title={t('backup.erase.title')}
        titleColor="danger"
        leading={<Avatar icon="trash-can-outline" tone="danger" />}
        onPress={confirmErasure}
      />
    </RowGroup>
  );
}
