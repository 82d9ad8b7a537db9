import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../../core/lib';
import { type Draft, cancelOrder, confirmOrder, deleteDraft } from '../../../../core/orders';
import {
  type Action,
  useAppNavigation,
  useAsyncHandler,
  useDiscardGuard,
  useFeedback,
  useOrderPdf,
  useStore,
} from '../../../hooks';
import { useCancelAction } from '../useCancelAction';
import { useDraftAutosave } from './useDraftAutosave';

interface DraftActions {
  saveAction: Action;
  confirmOrderAction: Action;
  menuActions: Action[];
  /** Set while a footer action runs, and once any action has succeeded. The draft must not change then. */
  isClosing: boolean;
}

/** Keeps `draft` stored, and returns the actions that end its editing. */
export function useDraftActions(draft: Draft, isValid: boolean): DraftActions {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { confirmAction, showMessage } = useFeedback();
  const { previewOrder } = useOrderPdf();
  const { flushDraft, discardChanges, hasSaveFailed } = useDraftAutosave(draft, isValid);
  const [exit, setExit] = useState<{ issuedOrderId?: string }>();
  const { runHandler: runFooterAction, isRunning } = useAsyncHandler((action: () => Promise<void>) =>
    action(),
  );

  useDiscardGuard((!isValid || hasSaveFailed) && !exit);
  useEffect(() => {
    if (exit?.issuedOrderId) navigation.replace('OrderDetail', { orderId: exit.issuedOrderId });
    else if (exit) navigation.goBack();
  }, [exit, navigation]);

  async function saveAndClose(): Promise<void> {
    await flushDraft();
    showMessage(t('orders.draftSaved'));
    setExit({});
  }

  async function confirmDraft(): Promise<void> {
    if (draft.lines.length === 0) throw new AppError('orderHasNoLines', {});
    const orderId = await flushDraft();
    showMessage(t('orders.confirmedMessage', { number: await store.runCommand(confirmOrder, orderId) }));
    setExit({ issuedOrderId: orderId });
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
    await store.runCommand(cancelOrder, await flushDraft());
    setExit({});
  });

  return {
    saveAction: { label: t('common.save'), onPress: () => runFooterAction(saveAndClose) },
    confirmOrderAction: { label: t('orders.confirm'), onPress: () => runFooterAction(confirmDraft) },
    menuActions: [
      {
        label: t('documents.viewPdf'),
        icon: 'file-document-outline',
        onPress: async () => previewOrder(await flushDraft()),
      },
      cancelAction,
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
