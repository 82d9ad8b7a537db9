import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { normalizeDigits } from '../../../core/lib';
import { countProducts } from '../../../core/products';
import { useFeedback, useStore } from '../../hooks';
import { SearchField, type SearchFieldProps } from '../lists';
import { KEEP_FOCUS_ON_SUBMIT } from './input-props';
import { type ProductListener, useBarcodeResolver } from './useBarcodeResolver';
import { useScanAction } from './useScanAction';

interface ProductSearchFieldProps extends Pick<SearchFieldProps, 'value' | 'onChange'> {
  onOpenScanner: () => void;
  /** Receives the product whose barcode was entered. */
  onProduct: ProductListener;
}

const NUMERIC_BARCODE_PATTERN = /^\d{8,}$/;

/** A search box with a Scan button. It also takes a barcode and Enter, as a keyboard-type scanner sends them. */
export function ProductSearchField({
  value,
  onChange,
  onOpenScanner,
  onProduct,
}: ProductSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showError } = useFeedback();
  const { resolveBarcode, resolveKnownBarcode } = useBarcodeResolver(onProduct);

  async function submitDigits(digits: string): Promise<void> {
    // Cleared before the lookup, because the next code can arrive during it.
    onChange('');
    if (await resolveKnownBarcode(digits)) return;
    // Digits that match a SKU or a part of a barcode were a search.
    if ((await store.runQuery(countProducts, { searchText: digits })) > 0) onChange(digits);
    else await resolveBarcode(digits);
  }

  async function submitText(text: string): Promise<void> {
    if (NUMERIC_BARCODE_PATTERN.test(normalizeDigits(text))) await submitDigits(text);
    else if (text && (await resolveKnownBarcode(text))) onChange('');
    else Keyboard.dismiss();
  }

  return (
    <SearchField
      {...KEEP_FOCUS_ON_SUBMIT}
      label={t('products.search')}
      value={value}
      onChange={onChange}
      action={useScanAction(onOpenScanner)}
      onSubmitEditing={({ nativeEvent }) => void submitText(nativeEvent.text.trim()).catch(showError)}
    />
  );
}
