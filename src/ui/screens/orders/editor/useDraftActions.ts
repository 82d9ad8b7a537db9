import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../../core/lib';
import { type Draft, type OrderInput, deleteDraft } from '../../../../core/orders';
import { cancelOrderAndSettle, completeDraft, confirmDraft } from '../../../../core/workflows';
import {
  type Action,
  type OptionalList,
  useAppNavigation,
  useAsyncHandler,
  useDiscardGuard,
  useFeedback,
  useOrderPdf,
  useShortageConfirmation,
  useStore,
} from '../../../hooks';
import type { Routes } from '../../../routes';
import { useCancelAction } from '../useCancelAction';
import { useRepeatAction } from '../useRepeatAction';
import { useDraftAutosave } from './useDraftAutosave';
import { useDraftLeave } from './useDraftLeave';

interface DraftActions {
  saveAction: Action;
  confirmOrderAction: Action;
  /** "Complete" for a sale, and "Confirm and email" for a purchase. The other one is in `menuActions`. */
  primaryAction: Action;
  menuActions: OptionalList<Action>;
  /** Set while a footer action runs, and once any action has succeeded. The draft must not change then. */
  isClosing: boolean;
}

/** Each leads the trader to what an incomplete draft lacks. */
interface DraftPickers {
  chooseParty: () => void;
  chooseProducts: () => void;
}

/** Keeps `draft` stored, and returns the actions that end its editing. */
export function useDraftActions(
  draft: Draft,
  isValid: boolean,
  { chooseParty, chooseProducts }: DraftPickers,
): DraftActions {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { confirmAction, showMessage } = useFeedback();
  const { previewOrder, emailOrder } = useOrderPdf();
  const runStockChange = useShortageConfirmation();
  const autosave = useDraftAutosave(draft, isValid);
  const { flushDraft, discardChanges, hasSaveFailed } = autosave;
  const [exit, setExit] = useState<{ detailParams?: Routes['OrderDetail'] }>();
  const walkInName = t('parties.walkIn');
  const isSale = draft.kind === 'sale';
  const { runHandler: runFooterAction, isRunning } = useAsyncHandler((action: () => Promise<void>) =>
    action(),
  );

  useDiscardGuard((!isValid || hasSaveFailed) && !exit);
  useDraftLeave(draft, autosave, isValid && !hasSaveFailed && !exit && !isRunning);
  useEffect(() => {
    if (exit?.detailParams) navigation.replace('OrderDetail', exit.detailParams);
    else if (exit) navigation.goBack();
  }, [exit, navigation]);

  async function saveAndClose(): Promise<void> {
    await flushDraft();
    showMessage(t('orders.draftSaved'));
    setExit({});
  }

  /** Stores the draft first, so that it remains where the command that issues it rolls back. */
  async function prepareInput(): Promise<OrderInput> {
    if (draft.lines.length === 0) {
      chooseProducts();
      showMessage(t('errors.orderHasNoLines'));
    } else if (!isSale && draft.partyId === null) {
      chooseParty();
      showMessage(t('errors.supplierRequired'));
    } else {
      return { ...draft, id: await flushDraft() };
    }
    throw new AppError('cancelled', {});
  }

  async function submitConfirmation(onConfirmed?: (orderId: string) => Promise<void>): Promise<void> {
    const { orderId, number } = await store.runCommand(confirmDraft, await prepareInput(), { walkInName });
    showMessage(t('orders.confirmedMessage', { number }));
    setExit({ detailParams: { orderId } });
    await onConfirmed?.(orderId);
  }

  async function submitCompletion(): Promise<void> {
    const input = await prepareInput();
    const { orderId, number } = await runStockChange((options) =>
      store.runCommand(completeDraft, input, { ...options, walkInName }),
    );
    showMessage(t('orders.completedMessage', { number }));
    setExit({ detailParams: { orderId, isQuickSale: isSale } });
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('orders.deleteDraftTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const orderId = await discardChanges();
    if (orderId) await store.runCommand(deleteDraft, orderId);
    showMessage(t('orders.draftDeleted'));
    setExit({});
  }

  const cancelAction = useCancelAction(async () => {
    await store.runCommand(cancelOrderAndSettle, await flushDraft());
    setExit({});
  });

  const repeatAction = useRepeatAction(flushDraft);
  const completeAction = { label: t('orders.complete'), onPress: () => runFooterAction(submitCompletion) };
  const emailAction = {
    label: t('orders.confirmAndEmail'),
    onPress: () => runFooterAction(() => submitConfirmation(emailOrder)),
  };

  return {
    saveAction: { label: t('common.save'), onPress: () => runFooterAction(saveAndClose) },
    confirmOrderAction: { label: t('orders.confirm'), onPress: () => runFooterAction(submitConfirmation) },
    primaryAction: isSale ? completeAction : emailAction,
    menuActions: [
      isSale ? { ...emailAction, icon: 'email-outline' } : { ...completeAction, icon: 'check' },
      {
        label: t('documents.viewPdf'),
        icon: 'file-document-outline',
        onPress: async () => previewOrder(await flushDraft()),
      },
      draft.lines.length > 0 && repeatAction,
      draft.lines.length > 0 && cancelAction,
      {
        label: t('orders.deleteDraft'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: requestDeletion,
      },
    ],
    isClosing: isRunning || Boolean(exit),
  };
}
