import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Party, hasRole } from '../../../core/parties';
import { Avatar, Badge, Card, Column, Icon, Row, Text } from '../../components';
import { useSettings } from '../../hooks';
import { type IconName, SIZES } from '../../theme';

export function PartySummary({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  const termDayCount = useSettings().hasPaymentTracking ? party.paymentTermDays : null;
  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={party.name} />
        <Column gap="xs" style={styles.texts}>
          <Text variant="title" selectable>
            {party.name}
          </Text>
          <Row style={styles.badges}>
            {hasRole(party.kind, 'customer') && <Badge tone="primary" label={t('parties.kind.customer')} />}
            {hasRole(party.kind, 'supplier') && <Badge tone="primary" label={t('parties.kind.supplier')} />}
            {party.isArchived && <Badge tone="neutral" label={t('common.archived')} />}
          </Row>
        </Column>
      </Row>
      <DetailRow icon="domain" label={t('parties.company')} value={party.company} />
      <DetailRow icon="phone-outline" label={t('parties.phone')} value={party.phone} />
      <DetailRow icon="email-outline" label={t('parties.email')} value={party.email} />
      <DetailRow icon="map-marker-outline" label={t('parties.address')} value={party.address} />
      <DetailRow icon="card-account-details-outline" label={t('parties.taxId')} value={party.taxId} />
      <DetailRow
        icon="calendar-clock-outline"
        label={t('payments.terms')}
        value={termDayCount === null ? null : t('payments.termDays', { count: termDayCount })}
      />
      <DetailRow icon="note-text-outline" label={t('common.notes')} value={party.notes} />
    </Card>
  );
}

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string | null;
}

function DetailRow({ icon, label, value }: DetailRowProps): ReactNode {
  if (!value) return null;
  return (
    <Row role="group" aria-label={label} gap="md">
      <View style={styles.icon}>
        <Icon name={icon} color="primary" />
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="neutral">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  badges: { flexWrap: 'wrap' },
  icon: { width: SIZES.avatar, alignItems: 'center' },
});
