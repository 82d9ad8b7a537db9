import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderWithFulfilment } from '../../../../core/fulfilment';
import { Avatar, Badge, Icon, ListRow, RowGroup, SectionTitle, joinDetails } from '../../../components';
import { useFormatters } from '../../../hooks';
import { useFulfilmentPdf } from './useFulfilmentPdf';

/** Lists the order's deliveries, each opening its delivery note. Shows nothing where it has none. */
export function DeliverySection({ order }: { order: OrderWithFulfilment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { previewDeliveryNote } = useFulfilmentPdf();
  if (order.deliveries.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('fulfilment.delivery.listTitle')}</SectionTitle>
      <RowGroup>
        {order.deliveries.map(({ id, sequenceNumber, date, lineCount, notes }) => (
          <ListRow
            key={id}
            title={t('fulfilment.delivery.rowTitle', { sequenceNumber })}
            subtitle={joinDetails(formatDate(date), t('orders.lineCount', { count: lineCount }), notes)}
            leading={<Avatar icon="truck-outline" />}
            trailing={
              order.status === 'cancelled' ? (
                <Badge tone="danger" label={t('fulfilment.delivery.reversed')} />
              ) : (
                <Icon name="chevron-right" />
              )
            }
            onPress={() => previewDeliveryNote(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
