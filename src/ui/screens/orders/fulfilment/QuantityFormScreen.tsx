import type { FlashListRef } from '@shopify/flash-list';
import { FormikProvider } from 'formik';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DeliveryInput,
  type FulfilmentAction,
  type FulfilmentLine,
  type OrderWithFulfilment,
  getAvailableQuantity,
  toAvailableQuantityTexts,
} from '../../../../core/fulfilment';
import { createSearchKey } from '../../../../core/lib';
import { Button, ButtonRow, Screen, type ScreenFormOptions, useScreenForm } from '../../../components';
import { OrderLineList } from '../OrderLineList';
import { QuantityRow } from './QuantityRow';

interface QuantityFormScreenProps<Values, Result> extends ScreenFormOptions<Values, Result> {
  title: string;
  order: OrderWithFulfilment;
  action: FulfilmentAction;
  /** Shown above the buttons. */
  summary?: ReactNode;
  /** Shown above the lines. */
  header?: ReactNode;
  /** The fields below the lines. */
  children: ReactNode;
}

/** A form with a quantity for each line from which `action` can still take something. */
export function QuantityFormScreen<Values extends DeliveryInput, Result>({
  title,
  order,
  action,
  summary,
  header,
  children,
  ...formOptions
}: QuantityFormScreenProps<Values, Result>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<FulfilmentLine>>(null);
  const { formik, submitForm, isSaved } = useScreenForm(formOptions);
  const lines = useMemo(
    () => order.lines.filter((line) => getAvailableQuantity(line, action) > 0),
    [order, action],
  );
  const { quantities } = formik.values;
  const emptyLines = lines.filter((line) => !quantities[line.id]);

  function fillOrClearLines(): void {
    const filledQuantities = { ...quantities, ...toAvailableQuantityTexts(emptyLines, action) };
    void formik.setFieldValue('quantities', emptyLines.length > 0 ? filledQuantities : {});
  }

  async function saveForm(): Promise<void> {
    const invalidNames = await submitForm();
    if (invalidNames.length > 0) listRef.current?.scrollToEnd();
  }

  const fillLabel = emptyLines.length === lines.length ? t('fulfilment.fillAll') : t('fulfilment.fillRest');
  return (
    <FormikProvider value={formik}>
      <Screen
        title={title}
        footer={
          <>
            {summary}
            <ButtonRow>
              <Button
                variant="tonal"
                grow={1}
                label={emptyLines.length > 0 ? fillLabel : t('fulfilment.clearAll')}
                onPress={fillOrClearLines}
              />
              <Button
                grow={3}
                label={t(`fulfilment.${action}.save`)}
                isDisabled={isSaved}
                onPress={saveForm}
              />
            </ButtonRow>
          </>
        }
      >
        <OrderLineList
          ref={listRef}
          lines={lines}
          getSearchKey={(line) => createSearchKey(line.productName, line.productSku)}
          header={header}
          footer={children}
          renderRow={(line) => <QuantityRow key={line.id} line={line} kind={order.kind} action={action} />}
        />
      </Screen>
    </FormikProvider>
  );
}
