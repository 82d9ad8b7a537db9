import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Order, PARTY_ROLES, type RevisionLink } from '../../../core/orders';
import type { Party } from '../../../core/parties';
import { Avatar, Icon, ListRow, RowGroup, joinDetails } from '../../components';
import { useFormatters } from '../../hooks';
import { RevisionLinkRow } from './RevisionLinkRow';

interface OrderHeaderCardProps {
  order: Pick<Order, 'kind' | 'partyId' | 'date'>;
  party: Party | undefined;
  revisionLinks: RevisionLink[];
  /** The party's name on the issued document. */
  issuedName?: string;
  onPressParty?: () => void;
  onPressDate?: () => void;
}

export function OrderHeaderCard({
  order,
  party,
  revisionLinks,
  issuedName,
  onPressParty,
  onPressDate,
}: OrderHeaderCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isWalkIn = order.partyId ? party?.isWalkIn : order.kind === 'sale';
  const placeholder = t(onPressParty ? 'orders.chooseSupplier' : 'orders.noParty.purchase');
  const partyName = order.partyId ? (issuedName ?? party?.name ?? '') : placeholder;
  const chevron = <Icon name="chevron-right" />;
  return (
    <RowGroup>
      <ListRow
        title={isWalkIn ? t('parties.walkIn') : partyName}
        subtitle={joinDetails(
          t(`parties.kind.${PARTY_ROLES[order.kind]}`),
          party && !isWalkIn && party.name !== partyName && t('orders.partyRenamed', { name: party.name }),
        )}
        leading={
          party && !isWalkIn ? (
            <Avatar name={party.name} />
          ) : (
            <Avatar icon={isWalkIn ? 'walk' : 'account-outline'} />
          )
        }
        trailing={onPressParty && chevron}
        onPress={onPressParty}
      />
      <ListRow
        title={formatDate(order.date)}
        subtitle={t('orders.orderDate')}
        leading={<Avatar icon="calendar-outline" />}
        trailing={onPressDate && chevron}
        onPress={onPressDate}
      />
      {revisionLinks.map((link) => (
        <RevisionLinkRow key={link.id} link={link} />
      ))}
    </RowGroup>
  );
}
