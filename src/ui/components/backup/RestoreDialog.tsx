import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValidatedBackup } from '../../../core/backup';
import { useFormatters } from '../../hooks';
import { Button, Column, Notice, Text, preventCodeBreaks } from '../base';
import { Dialog } from '../dialogs';
import { CountComparison } from './CountComparison';

export interface RestoreDialogProps {
  backup: ValidatedBackup;
  onAnswer: (isConfirmed: boolean) => void;
}

export function RestoreDialog({ backup, onAnswer }: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { companyName, createdAt, current } = backup;

  const buttons = (
    <>
      <Button variant="text" label={t('common.cancel')} onPress={() => onAnswer(false)} />
      <Button
        variant="text"
        isDestructive
        label={t('backup.restore.confirm')}
        onPress={() => onAnswer(true)}
      />
    </>
  );

  return (
    <Dialog title={t('backup.restore.question')} onDismiss={() => onAnswer(false)} buttons={buttons}>
      <Column gap="xxs">
        <Text variant="strong" numberOfLines={3}>
          {companyName || t('backup.restore.noCompany')}
        </Text>
        {createdAt !== null && (
          <Text variant="caption" color="neutral">
            {t('backup.restore.savedOn', { date: formatDateTime(createdAt) })}
          </Text>
        )}
      </Column>
      {current && <OrderLossNotice {...current} />}
      <CountComparison backup={backup} />
      <Text color="neutral">
        {t(current ? 'backup.restore.message' : 'backup.restore.unreadableMessage')}
      </Text>
    </Dialog>
  );
}

function OrderLossNotice({
  lostOrderCount,
  lostOrderNumbers,
  changedOrderCount,
}: NonNullable<ValidatedBackup['current']>): ReactNode {
  const { t } = useTranslation();
  const numbers = preventCodeBreaks(lostOrderNumbers.join(', '));
  const lossKey = !numbers
    ? 'lostDrafts'
    : lostOrderNumbers.length < lostOrderCount
      ? 'lostOrdersIncluding'
      : 'lostOrders';
  const sentences = [
    lostOrderCount > 0 && t(`backup.restore.${lossKey}`, { count: lostOrderCount, numbers }),
    changedOrderCount > 0 && t('backup.restore.changedOrders', { count: changedOrderCount }),
  ].filter(Boolean);
  return sentences.length > 0 && <Notice tone="danger" icon="alert-outline" text={sentences.join(' ')} />;
}
