import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ORDER_LINE_COUNT } from '../../../core/orders';
import { type LowProduct, type ReorderSuggestion, saveReorderDraft } from '../../../core/reordering';
import { Avatar, Badge, Icon, ListRow, Text, joinDetails } from '../../components';
import { useAppNavigation, useFormatters, useStore } from '../../hooks';

const MAX_NAMED_PRODUCT_COUNT = 20;

export function SuggestionRow({ suggestion }: { suggestion: ReorderSuggestion }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { supplierName, draftId, lines } = suggestion;
  const isOverLimit = lines.length > MAX_ORDER_LINE_COUNT;

  async function openDraft(): Promise<void> {
    navigation.navigate('OrderEdit', { orderId: await store.runCommand(saveReorderDraft, suggestion) });
  }

  return (
    <ListRow
      leading={supplierName ? <Avatar name={supplierName} /> : <Avatar icon="help" tone="neutral" />}
      title={supplierName ?? t('reordering.noSupplier')}
      subtitle={
        isOverLimit
          ? t('reordering.overLimit', { maxLineCount: MAX_ORDER_LINE_COUNT })
          : joinDetails(...lines.slice(0, MAX_NAMED_PRODUCT_COUNT).map((line) => line.name))
      }
      subtitleLineCount={isOverLimit ? 6 : 2}
      trailing={
        <>
          <Text variant="label">{t('products.count', { count: lines.length })}</Text>
          {draftId && <Badge label={t('orders.status.draft')} tone="neutral" />}
        </>
      }
      onPress={openDraft}
    />
  );
}

export function SkippedProductRow({ product }: { product: LowProduct }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useAppNavigation();
  const { id, name, unit, stockQty, incomingQty } = product;
  return (
    <ListRow
      title={name}
      subtitle={
        incomingQty > 0
          ? t('reordering.alreadyOrdered', { quantity: formatQuantity(incomingQty, unit) })
          : t('reordering.noTarget', { quantity: formatQuantity(stockQty, unit) })
      }
      trailing={<Icon name="chevron-right" color="neutral" />}
      onPress={() => navigation.navigate('ProductDetail', { productId: id })}
    />
  );
}
