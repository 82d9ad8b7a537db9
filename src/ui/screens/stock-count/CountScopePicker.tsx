import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startStockCount } from '../../../core/counting';
import { Button, EmptyState, Screen, ScrollContent } from '../../components';
import { useOpenForResult, useStore } from '../../hooks';

export function CountScopePicker(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const openForResult = useOpenForResult();

  function startCount(categoryId: string | null): Promise<void> {
    return store.runCommand(startStockCount, categoryId);
  }

  const footer = (
    <>
      <Button
        variant="tonal"
        label={t('stockCount.oneCategory')}
        onPress={() => openForResult('CategoryPicker', { isFilter: true }, startCount)}
      />
      <Button label={t('stockCount.everything')} onPress={() => startCount(null)} />
    </>
  );

  return (
    <Screen title={t('stockCount.title')} footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="clipboard-check-outline"
          title={t('stockCount.intro')}
          message={t('stockCount.introHint')}
        />
      </ScrollContent>
    </Screen>
  );
}
