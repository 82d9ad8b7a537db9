import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type StockCountSummary, discardStockCount } from '../../../core/counting';
import { Button, ButtonRow, Screen } from '../../components';
import { useScanAction } from '../../components/scanner';
import { type Action, useAppNavigation, useFeedback, useStore } from '../../hooks';
import { CountList } from './CountList';
import { CountProgress } from './CountProgress';
import { CountScanner } from './CountScanner';

/** Every entry is stored at once, so leaving the screen pauses the count. */
export function CountEditor({ summary }: { summary: StockCountSummary }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { confirmAction, showMessage } = useFeedback();
  const [isScanning, setIsScanning] = useState(false);
  const scanAction = useScanAction(() => setIsScanning(true));
  const listAction: Action = {
    label: t('stockCount.showList'),
    icon: 'format-list-bulleted',
    onPress: () => setIsScanning(false),
  };
  const { countedCount } = summary;

  function pauseCount(): void {
    navigation.goBack();
    showMessage(t('stockCount.paused'));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed =
      countedCount === 0 ||
      (await confirmAction({
        title: t('stockCount.discardTitle'),
        message: t('stockCount.discardMessage', { count: countedCount }),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await store.runCommand(discardStockCount);
    showMessage(t('stockCount.discarded'));
  }

  function openReview(): void {
    Keyboard.dismiss();
    navigation.navigate('StockCountReview');
  }

  const footer = (
    <>
      <CountProgress summary={summary} />
      <ButtonRow>
        <Button variant="tonal" grow={1} {...(isScanning ? listAction : scanAction)} />
        <Button
          grow={2}
          label={t('stockCount.review')}
          isDisabled={countedCount === 0}
          onPress={openReview}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={t('stockCount.title')}
      menuActions={[
        { label: t('stockCount.pause'), icon: 'pause', onPress: pauseCount },
        {
          label: t('stockCount.discard'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmDiscard,
        },
      ]}
      footer={footer}
    >
      {isScanning ? <CountScanner /> : <CountList onOpenScanner={() => setIsScanning(true)} />}
    </Screen>
  );
}
