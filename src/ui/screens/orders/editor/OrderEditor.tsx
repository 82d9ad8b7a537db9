import { FormikProvider } from 'formik';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Draft, PARTY_ROLES, createDraftCalculator } from '../../../../core/orders';
import { Button, Screen, Text } from '../../../components';
import { OrderStatusBadge } from '../../../components/orders/OrderStatusBadge';
import { useOpenForResult } from '../../../hooks';
import { translateError } from '../../../i18n';
import { OrderButtonRow } from '../OrderButtonRow';
import { OrderTotalsView } from '../OrderTotalsView';
import { DraftContent } from './DraftContent';
import { DraftProductPicker } from './DraftProductPicker';
import { DraftScanner } from './DraftScanner';
import { ProductEntryLayout } from './ProductEntryLayout';
import { useDateRollover } from './useDateRollover';
import { useDraftActions } from './useDraftActions';
import { useDraftForm } from './useDraftForm';

/** The product picker and the scanner replace only the body, so the total and the actions stay in reach. */
export function OrderEditor({ initialDraft }: { initialDraft: Draft }): ReactNode {
  const { t } = useTranslation();
  const openForResult = useOpenForResult();
  const { draft, formik, updateDraft } = useDraftForm(initialDraft);
  useDateRollover(draft, updateDraft);
  const { kind, lines, currency, isTaxInclusive } = draft;
  const calculateTotals = useMemo(
    () => createDraftCalculator({ currency, isTaxInclusive }),
    [currency, isTaxInclusive],
  );
  const { totals, error } = useMemo(() => calculateTotals(lines), [calculateTotals, lines]);
  const [body, setBody] = useState<'order' | 'picker' | 'scanner'>('order');
  const { saveAction, confirmOrderAction, primaryAction, menuActions, isClosing } = useDraftActions(
    draft,
    !error,
    { chooseParty, chooseProducts },
  );
  const isBlocked = isClosing || Boolean(error);

  function chooseParty(): void {
    openForResult(
      'PartyPicker',
      { role: PARTY_ROLES[kind], canCreateWalkIn: draft.partyId !== null },
      (partyId) => updateDraft((current) => ({ ...current, partyId })),
    );
  }

  function chooseProducts(): void {
    setBody('picker');
  }

  function showOrder(): void {
    setBody('order');
  }

  function showScanner(): void {
    setBody('scanner');
  }

  const footer = (
    <>
      {totals ? (
        <OrderTotalsView totals={totals} currency={currency} />
      ) : (
        <Text color="danger">{error.field ? t('orders.fixLines') : translateError(t, error)}</Text>
      )}
      <OrderButtonRow status="draft">
        <Button {...saveAction} variant="tonal" grow={1} isDisabled={isBlocked} />
        <Button {...confirmOrderAction} variant="tonal" grow={1} isDisabled={isBlocked} />
        <Button {...primaryAction} grow={6} isDisabled={isBlocked} />
      </OrderButtonRow>
    </>
  );

  if (body === 'picker') {
    return (
      <ProductEntryLayout title={t('orders.addProducts')} footer={footer} onClose={showOrder}>
        <DraftProductPicker draft={draft} updateDraft={updateDraft} onOpenScanner={showScanner} />
      </ProductEntryLayout>
    );
  }
  if (body === 'scanner') {
    return (
      <ProductEntryLayout title={t('scanner.scanProducts')} footer={footer} onClose={showOrder}>
        <DraftScanner draft={draft} updateDraft={updateDraft} isPaused={isClosing} />
      </ProductEntryLayout>
    );
  }
  return (
    <Screen
      title={t(draft.id ? `orders.kind.${kind}` : `orders.newOrder.${kind}`)}
      badge={<OrderStatusBadge status="draft" />}
      menuActions={menuActions}
      footer={footer}
    >
      <FormikProvider value={formik}>
        <DraftContent
          draft={draft}
          updateDraft={updateDraft}
          onChooseParty={chooseParty}
          onAddLine={chooseProducts}
          onOpenScanner={showScanner}
        />
      </FormikProvider>
    </Screen>
  );
}
