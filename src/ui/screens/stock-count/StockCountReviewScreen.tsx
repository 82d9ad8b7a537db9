import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CountItem,
  type StockCountSummary,
  applyStockCount,
  findStockCountSummary,
  listCountItems,
} from '../../../core/counting';
import {
  Button,
  Card,
  DoubleTapGuard,
  ListRow,
  PagedList,
  Screen,
  Text,
  ValueRow,
  joinDetails,
} from '../../components';
import {
  useDatabaseQuery,
  useFeedback,
  useFormatters,
  useInfiniteDatabaseQuery,
  useShortageConfirmation,
  useStore,
} from '../../hooks';
import type { ScreenProps } from '../../routes';

export function StockCountReviewScreen({ navigation }: ScreenProps<'StockCountReview'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const runStockChange = useShortageConfirmation();
  const { runWithProgress, showMessage } = useFeedback();
  const { data: summary } = useDatabaseQuery(findStockCountSummary);
  const differences = useInfiniteDatabaseQuery(listCountItems, { status: 'different' });

  async function applyCount(): Promise<void> {
    const count = await runStockChange((options) =>
      runWithProgress(t('stockCount.applying'), () => store.runCommand(applyStockCount, options)),
    );
    // Also closes the count's own screen, which is below this one.
    navigation.pop(2);
    showMessage(count > 0 ? t('stockCount.applied', { count }) : t('stockCount.appliedUnchanged'));
  }

  return (
    <Screen
      title={t('stockCount.reviewTitle')}
      footer={
        <>
          <Button
            label={t('stockCount.apply')}
            isDisabled={!summary || !differences.isSuccess}
            onPress={applyCount}
          />
          <DoubleTapGuard />
        </>
      }
    >
      <PagedList
        query={differences}
        header={summary && <ReviewHeader summary={summary} />}
        renderRow={(item) => <DifferenceRow item={item} />}
        emptyState={{
          icon: 'check-circle-outline',
          tone: 'success',
          title: t('stockCount.noDifferences'),
          message: t('stockCount.noDifferencesHint'),
        }}
      />
    </Screen>
  );
}

function ReviewHeader({ summary }: { summary: StockCountSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDateTime } = useFormatters();
  const { productCount, countedCount, differenceCount } = summary;
  return (
    <>
      <Text variant="label" color="neutral">
        {joinDetails(
          summary.categoryName ?? t('products.all'),
          t('stockCount.started', { date: formatDateTime(summary.startedAt) }),
        )}
      </Text>
      <Card>
        <ValueRow label={t('stockCount.status.counted')} value={formatCount(countedCount)} />
        <ValueRow label={t('stockCount.status.uncounted')} value={formatCount(productCount - countedCount)} />
        <ValueRow
          variant="headline"
          label={t('stockCount.status.different')}
          value={formatCount(differenceCount)}
        />
      </Card>
      <Text variant="caption" color="neutral">
        {t('stockCount.reviewHint')}
      </Text>
    </>
  );
}

function DifferenceRow({
  item: { name, unit, stockQty, expectedQty, differenceQty },
}: {
  item: CountItem;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatSignedQuantity } = useFormatters();
  const newStockQty = stockQty + differenceQty;
  return (
    <ListRow
      title={name}
      subtitle={t('stockCount.comparison', {
        expected: formatQuantity(expectedQty),
        counted: formatQuantity(expectedQty + differenceQty),
      })}
      trailing={
        <>
          <Text variant="strong" color={differenceQty < 0 ? 'warning' : 'info'}>
            {formatSignedQuantity(differenceQty, unit)}
          </Text>
          {stockQty !== expectedQty && (
            <Text variant="caption" color={newStockQty < 0 ? 'danger' : 'neutral'}>
              {t('stockCount.newStock', { quantity: formatQuantity(newStockQty) })}
            </Text>
          )}
        </>
      }
    />
  );
}
