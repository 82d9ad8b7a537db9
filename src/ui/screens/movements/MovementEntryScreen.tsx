import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QUANTITY_SCALE, toDecimalText } from '../../../core/lib';
import { type ProductChoice, getProduct } from '../../../core/products';
import { type MovementInput, movementSchema, recordMovement } from '../../../core/stock';
import { DateField, FormScreen, NumberField, PickerField, SegmentedField, TextField } from '../../components';
import { useScanAction } from '../../components/scanner';
import {
  useFeedback,
  useFormatters,
  useOpenForResult,
  useRecord,
  useShortageConfirmation,
  useStore,
  useToday,
} from '../../hooks';
import type { ScreenProps } from '../../routes';
import { useMovementTypeOptions } from './useMovementTypeOptions';

export function MovementEntryScreen({ navigation, route }: ScreenProps<'MovementEntry'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showMessage } = useFeedback();
  const runStockChange = useShortageConfirmation();
  const { type, productId: initialProductId = '' } = route.params;

  async function submitMovement(values: MovementInput): Promise<string> {
    await runStockChange((options) => store.runCommand(recordMovement, values, options));
    showMessage(t(`movements.recorded.${values.type}`));
    return values.productId;
  }

  function showProduct(productId: string): void {
    if (productId === initialProductId) navigation.goBack();
    else navigation.replace('ProductDetail', { productId });
  }

  return (
    <FormScreen
      title={t('movements.newMovement')}
      schema={movementSchema}
      initialValues={{ type, productId: initialProductId, qty: '', date: useToday(), note: '' }}
      onSubmit={submitMovement}
      onSaved={showProduct}
    >
      <SegmentedField name="type" label={t('movements.typeLabel')} options={useMovementTypeOptions()} />
      <ProductQuantityFields />
      <DateField name="date" label={t('common.date')} />
      <TextField name="note" label={t('movements.note')} multiline />
    </FormScreen>
  );
}

function ProductQuantityFields(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const openForResult = useOpenForResult();
  const {
    values: { productId },
    setValues,
  } = useFormikContext<MovementInput>();
  const product = useRecord(getProduct, productId);

  function chooseProduct({ productId, pack }: ProductChoice): void {
    void setValues((values) => ({
      ...values,
      productId,
      qty: pack ? toDecimalText(pack.size, QUANTITY_SCALE) : values.qty,
    }));
  }

  const scanAction = useScanAction(() => openForResult('ProductScanner', {}, chooseProduct));
  return (
    <>
      <PickerField
        name="productId"
        label={t('products.product')}
        text={product?.name}
        hint={product && t('movements.inStock', { quantity: formatQuantity(product.stockQty, product.unit) })}
        action={scanAction}
        onPress={() => openForResult('ProductPicker', {}, chooseProduct)}
      />
      {/* The key remounts the field, so that it takes the focus once a product is chosen. */}
      <NumberField
        key={productId}
        name="qty"
        label={t('movements.quantity')}
        suffix={product?.unit}
        autoFocus={productId !== ''}
      />
    </>
  );
}
