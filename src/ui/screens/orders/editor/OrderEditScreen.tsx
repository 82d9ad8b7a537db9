import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createEmptyDraft, getDraft } from '../../../../core/orders';
import { QueryScreen } from '../../../components';
import { useInitialDatabaseQuery, useSettings, useToday } from '../../../hooks';
import type { ScreenProps } from '../../../routes';
import { OrderEditor } from './OrderEditor';

export function OrderEditScreen({ route: { params } }: ScreenProps<'OrderEdit'>): ReactNode {
  const settings = useSettings();
  const date = useToday();
  if ('orderId' in params) return <StoredDraftEditor orderId={params.orderId} />;
  return (
    <OrderEditor
      initialDraft={createEmptyDraft(settings, { kind: params.kind, partyId: params.partyId ?? null, date })}
    />
  );
}

function StoredDraftEditor({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const draftQuery = useInitialDatabaseQuery(getDraft, orderId);
  return (
    <QueryScreen title={t('orders.order')} query={draftQuery}>
      {(draft) => <OrderEditor initialDraft={draft} />}
    </QueryScreen>
  );
}
