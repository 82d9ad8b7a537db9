import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Stroke, createSignatureDrawing, getOrderSummary, signOrder } from '../../../../core/orders';
import { Button, ButtonRow, Column, ListRow, RowGroup, Screen, Text } from '../../../components';
import {
  useDisabledSwipeBack,
  useDiscardGuard,
  useFeedback,
  useFormatters,
  useOrderPdf,
  useRecord,
  useStore,
} from '../../../hooks';
import type { ScreenProps } from '../../../routes';
import { SPACING } from '../../../theme';
import { SignaturePad } from './SignaturePad';

export function SignatureScreen({ navigation, route }: ScreenProps<'Signature'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { formatAmount } = useFormatters();
  const { showMessage } = useFeedback();
  const { emailOrder } = useOrderPdf();
  const { orderId } = route.params;
  const order = useRecord(getOrderSummary, orderId);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isSaved, setIsSaved] = useState(false);
  const isDisabled = strokes.length === 0 || isSaved;

  useDiscardGuard(!isDisabled);
  // On iOS, the swipe that goes back would take over a stroke.
  useDisabledSwipeBack('screen');
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveSignature(): Promise<void> {
    await store.runCommand(signOrder, orderId, createSignatureDrawing(strokes));
    showMessage(t('documents.signature.saved'));
    setIsSaved(true);
  }

  async function saveAndEmail(): Promise<void> {
    await saveSignature();
    await emailOrder(orderId);
  }

  return (
    <Screen
      title={t('documents.signature.title')}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            grow={1}
            label={t('documents.signature.clear')}
            isDisabled={isDisabled}
            onPress={() => setStrokes([])}
          />
          <Button
            variant="tonal"
            grow={1}
            label={t('common.save')}
            isDisabled={isDisabled}
            onPress={saveSignature}
          />
          <Button
            grow={2}
            label={t('documents.signature.saveAndEmail')}
            isDisabled={isDisabled}
            onPress={saveAndEmail}
          />
        </ButtonRow>
      }
    >
      <Column style={styles.content}>
        {order && (
          <RowGroup>
            <ListRow
              title={order.partyName ?? ''}
              subtitle={order.number}
              trailing={<Text variant="title">{formatAmount(order.total, order.currency)}</Text>}
            />
          </RowGroup>
        )}
        <SignaturePad strokes={strokes} updateStrokes={setStrokes} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
