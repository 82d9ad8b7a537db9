import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { normalizeDigits } from '../../../core/lib';
import { countProducts } from '../../../core/products';
import { useFeedback, useStore } from '../../hooks';
import { ListToolbar, SearchField } from '../lists';
import { KEEP_FOCUS_ON_SUBMIT } from './input-props';
import { type ProductListener, useBarcodeResolver } from './useBarcodeResolver';
import { useScanAction } from './useScanAction';

interface ProductToolbarProps extends Omit<ComponentProps<typeof ListToolbar>, 'searchField'> {
  searchText: string | undefined;
  onChange: (changes: { searchText: string }) => void;
  onOpenScanner: () => void;
  /** Receives the product whose barcode was entered. */
  onProduct: ProductListener;
}

const NUMERIC_BARCODE_PATTERN = /^\d{8,}$/;

/** A toolbar whose search box has a Scan button, and takes a barcode and Enter from a keyboard-type scanner. */
export function ProductToolbar({
  searchText,
  onChange,
  onOpenScanner,
  onProduct,
  ...toolbarProps
}: ProductToolbarProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showError } = useFeedback();
  const { resolveBarcode, resolveKnownBarcode } = useBarcodeResolver(onProduct);
  const scanAction = useScanAction(onOpenScanner);

  function setSearchText(text: string): void {
    onChange({ searchText: text });
  }

  async function submitDigits(digits: string): Promise<void> {
    // Cleared before the lookup, because the next code can arrive during it.
    setSearchText('');
    if (await resolveKnownBarcode(digits)) return;
    // Digits that match a SKU or a part of a barcode were a search.
    if ((await store.runQuery(countProducts, { searchText: digits })) > 0) setSearchText(digits);
    else await resolveBarcode(digits);
  }

  async function submitText(text: string): Promise<void> {
    if (NUMERIC_BARCODE_PATTERN.test(normalizeDigits(text))) await submitDigits(text);
    else if (text && (await resolveKnownBarcode(text))) setSearchText('');
    else Keyboard.dismiss();
  }

  return (
    <ListToolbar
      {...toolbarProps}
      searchField={
        <SearchField
          {...KEEP_FOCUS_ON_SUBMIT}
          label={t('products.search')}
          value={searchText}
          onChange={setSearchText}
          action={scanAction}
          onSubmitEditing={({ nativeEvent }) => void submitText(nativeEvent.text.trim()).catch(showError)}
        />
      }
    />
  );
}
