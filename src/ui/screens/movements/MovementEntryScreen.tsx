import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProduct } from '../../../core/products';
import { type MovementInput, movementSchema, recordMovement } from '../../../core/stock';
import {
  DateField,
  FormScreen,
  NumberField,
  PickerField,
  SegmentedField,
  TextField,
  useFormField,
} from '../../components';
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
  const { value: productId, setValue: setProductId } = useFormField<string>('productId');
  const product = useRecord(getProduct, productId);
  const scanAction = useScanAction(() => openForResult('ProductScanner', {}, setProductId));
  return (
    <>
      <PickerField
        name="productId"
        label={t('products.product')}
        text={product?.name}
        hint={product && t('movements.inStock', { quantity: formatQuantity(product.stockQty, product.unit) })}
        action={scanAction}
        onPress={() => openForResult('ProductPicker', {}, setProductId)}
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
