import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { type StatementLabels, getStatementDocument, renderStatementHtml } from '../../../core/documents';
import type { Formatters } from '../../../core/lib';
import { type OrderKind, PARTY_ROLES } from '../../../core/orders';
import type { EntryFilter } from '../../../core/payments';
import { describeEntry } from '../../components/payments/entry-text';
import { useFormatters, usePdfDocuments, useStore, useToday } from '../../hooks';

/** Returns a function that opens the statement's PDF, from which the trader shares or emails it. */
export function useStatementPreview(): (filter: EntryFilter) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore();
  const today = useToday();
  const formatters = useFormatters();
  const { previewPdf } = usePdfDocuments();

  return async (filter) => {
    const statement = await store.runQuery(getStatementDocument, filter, today);
    const { party, company } = statement;
    const baseName = t('payments.statement.name', { partyName: party?.name ?? '', date: today });
    const body = t('payments.statement.mailBody', {
      date: formatters.formatDate(today),
      companyName: company.companyName,
    });
    const labels = createStatementLabels(t, formatters, filter.account.kind);
    await previewPdf({
      title: labels.title,
      baseName,
      partyMail: { recipient: party?.email, subject: baseName, body },
      renderHtml: (options) => renderStatementHtml(statement, labels, options),
    });
  };
}

function createStatementLabels(t: TFunction, formatters: Formatters, kind: OrderKind): StatementLabels {
  return {
    title: t('payments.statement.documentTitle'),
    recipient: t(`parties.kind.${PARTY_ROLES[kind]}`),
    date: t('common.date'),
    period: t('common.period.label'),
    details: t('payments.statement.details'),
    charges: t('payments.statement.charges'),
    credits: t('payments.statement.credits'),
    balance: t('payments.statement.balance'),
    broughtForward: t('payments.statement.broughtForward'),
    balanceDue: t('payments.statement.balanceDue'),
    inCredit: t('payments.statement.inCredit'),
    overdue: t('payments.statement.overdue'),
    describeEntry: (entry) => describeEntry(t, formatters, entry),
  };
}
