import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PARTY_ROLES, listOrders } from '../../../core/orders';
import {
  type Party,
  deleteParty,
  findPartyDeletionError,
  getParty,
  hasRole,
  setPartyArchived,
} from '../../../core/parties';
import { Button, ButtonRow, PagedList, QueryScreen, Screen, SectionTitle } from '../../components';
import { OrderRow } from '../../components/orders/OrderRow';
import {
  useAppNavigation,
  useDatabaseQuery,
  useInfiniteDatabaseQuery,
  useRecordActions,
  useSettings,
  useStore,
} from '../../hooks';
import type { ScreenProps } from '../../routes';
import { PartyBalances } from './PartyBalances';
import { PartySummary } from './PartySummary';

export function PartyDetailScreen({ route }: ScreenProps<'PartyDetail'>): ReactNode {
  const { t } = useTranslation();
  const partyQuery = useDatabaseQuery(getParty, route.params.partyId);
  return (
    <QueryScreen title={t('parties.kindLabel')} query={partyQuery}>
      {(party) => <PartyDetail party={party} />}
    </QueryScreen>
  );
}

function PartyDetail({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { hasPaymentTracking } = useSettings();
  const partyId = party.id;
  const orders = useInfiniteDatabaseQuery(listOrders, { partyId });
  const orderKinds = (['purchase', 'sale'] as const).filter((kind) => hasRole(party.kind, PARTY_ROLES[kind]));
  const partyActions = useRecordActions(party, {
    setArchived: setPartyArchived,
    deleteRecord: deleteParty,
    async checkDeletion() {
      const errorCode = await store.runQuery(findPartyDeletionError, partyId);
      return {
        isBlocked: errorCode !== null,
        message: errorCode ? t(`errors.${errorCode}`, { name: party.name }) : t('common.cannotUndo'),
      };
    },
    onDeleted: () => navigation.goBack(),
  });

  return (
    <Screen
      title={party.name}
      actions={[
        !party.isWalkIn && {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('PartyEdit', { partyId }),
        },
      ]}
      menuActions={party.isWalkIn ? [] : partyActions}
      footer={
        !party.isArchived && (
          <ButtonRow>
            {orderKinds.map((kind) => (
              <Button
                key={kind}
                variant={kind === orderKinds.at(-1) ? 'filled' : 'tonal'}
                grow={1}
                icon="plus"
                label={t(`orders.newOrder.${kind}`)}
                onPress={() => navigation.navigate('OrderEdit', { kind, partyId })}
              />
            ))}
          </ButtonRow>
        )
      }
    >
      <PagedList
        query={orders}
        header={
          <>
            <PartySummary party={party} />
            {hasPaymentTracking && <PartyBalances partyId={partyId} />}
            <SectionTitle>{t('orders.title.all')}</SectionTitle>
          </>
        }
        renderRow={(order) => <OrderRow isPartyHidden order={order} />}
        emptyState={{
          icon: 'receipt-text-outline',
          title: t('orders.empty'),
          message: t('orders.emptyHint'),
        }}
      />
    </Screen>
  );
}
