import { useTranslation } from 'react-i18next';
import type { Command } from '../../core/database';
import { useStore } from './contexts';
import { type Action, compactList, useFeedback } from './useFeedback';

interface ArchivableRecord {
  id: string;
  name: string;
  isArchived: boolean;
}

interface RecordActionOptions {
  setArchived: Command<[id: string, isArchived: boolean], void>;
  deleteRecord: Command<[id: string], void>;
  /** Returns what deleting would do, or why it is blocked. */
  checkDeletion: () => Promise<{ message: string; isBlocked?: boolean; hasHistory?: boolean }>;
  onDeleted: () => void;
}

/** Returns the Archive (or Unarchive) and Delete actions of a product or party. */
export function useRecordActions(
  { id, name, isArchived }: ArchivableRecord,
  options: RecordActionOptions,
): Action[] {
  const { t } = useTranslation();
  const store = useStore();
  const { askQuestion, showMessage } = useFeedback();

  async function toggleArchived(): Promise<void> {
    await store.runCommand(options.setArchived, id, !isArchived);
    showMessage(t(isArchived ? 'common.unarchivedNamed' : 'common.archivedNamed', { name }));
  }

  async function deleteRecord(): Promise<void> {
    await store.runCommand(options.deleteRecord, id);
    showMessage(t('common.deletedNamed', { name }));
    options.onDeleted();
  }

  async function requestDeletion(): Promise<void> {
    const { message, isBlocked, hasHistory = isBlocked } = await options.checkDeletion();
    const runChoice = await askQuestion({
      title: isBlocked ? t('common.cannotDelete') : t('common.deleteNamed', { name }),
      message,
      choices: compactList([
        hasHistory && !isArchived && { label: t('common.archive'), value: toggleArchived },
        !isBlocked && { label: t('common.delete'), value: deleteRecord, isDestructive: true },
      ]),
    });
    await runChoice?.();
  }

  return [
    {
      label: t(isArchived ? 'common.unarchive' : 'common.archive'),
      icon: 'archive-outline',
      onPress: toggleArchived,
    },
    { label: t('common.delete'), icon: 'trash-can-outline', isDestructive: true, onPress: requestDeletion },
  ];
}
