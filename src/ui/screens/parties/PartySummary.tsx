import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Party, hasRole } from '../../../core/parties';
import { Badge, Card, Row, ValueRow } from '../../components';
import { useSettings } from '../../hooks';

export function PartySummary({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  const termDayCount = useSettings().hasPaymentTracking ? party.paymentTermDays : null;
  return (
    <Card>
      <Row>
        {hasRole(party.kind, 'customer') && <Badge tone="primary" label={t('parties.kind.customer')} />}
        {hasRole(party.kind, 'supplier') && <Badge tone="primary" label={t('parties.kind.supplier')} />}
        {party.isArchived && <Badge tone="neutral" label={t('common.archived')} />}
      </Row>
      {(['company', 'email', 'phone', 'address', 'taxId'] as const).map((field) => (
        <ValueRow key={field} label={t(`parties.${field}`)} value={party[field]} />
      ))}
      <ValueRow
        label={t('payments.terms')}
        value={termDayCount !== null && t('payments.termDays', { count: termDayCount })}
      />
      <ValueRow label={t('common.notes')} value={party.notes} />
    </Card>
  );
}
