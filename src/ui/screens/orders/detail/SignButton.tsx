import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findSignature } from '../../../../core/orders';
import { Button } from '../../../components';
import { useAppNavigation, useFeedback, useFormatters, useStore } from '../../../hooks';

/** Opens the signature pad, after asking where the order is already signed. */
export function SignButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { confirmAction } = useFeedback();
  const { formatDateTime } = useFormatters();

  async function openSignaturePad(): Promise<void> {
    const signature = await store.runQuery(findSignature, orderId);
    const isAllowed =
      !signature ||
      (await confirmAction({
        title: t('documents.signature.replaceTitle'),
        message: t('documents.signature.replaceMessage', { dateTime: formatDateTime(signature.signedAt) }),
        confirmLabel: t('documents.signature.replace'),
        isDestructive: true,
      }));
    if (isAllowed) navigation.navigate('Signature', { orderId });
  }

  return (
    <Button
      variant="tonal"
      grow={1}
      icon="draw"
      label={t('documents.signature.sign')}
      onPress={openSignaturePad}
    />
  );
}
