import { useTranslation } from 'react-i18next';
import {
  type Pack,
  type Product,
  findPackByBarcode,
  findProductByBarcode,
  getProduct,
  parseScannedBarcode,
  setProductArchived,
} from '../../../core/products';
import { useFeedback, useOpenForResult, usePlatform, useStore } from '../../hooks';

/** `pack` is set where the code was that of the product's pack. */
export type ProductListener = (product: Product, pack: Pack | null) => unknown;

interface BarcodeResolver {
  /** Offers to create the product of an unknown code. */
  resolveBarcode: (text: string) => Promise<void>;
  /** Resolves to false, and shows nothing, where no product has the code. */
  resolveKnownBarcode: (text: string) => Promise<boolean>;
}

/**
 * Turns a scanned or typed code into an active product, for every screen. `onProduct` is called at once for a
 * match, or after the trader has unarchived or created the product.
 */
export function useBarcodeResolver(onProduct: ProductListener): BarcodeResolver {
  const { t } = useTranslation();
  const store = useStore();
  const { playHaptic } = usePlatform();
  const { confirmAction } = useFeedback();
  const openForResult = useOpenForResult();

  async function reportProduct(productId: string, barcode: string): Promise<void> {
    const product = await store.runQuery(getProduct, productId);
    await onProduct(product, findPackByBarcode(product, barcode));
  }

  async function offerUnarchiving({ id, name }: Product, barcode: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('scanner.archivedTitle', { name }),
      message: t('scanner.archivedMessage'),
      confirmLabel: t('common.unarchive'),
    });
    if (!isConfirmed) return;
    await store.runCommand(setProductArchived, id, false);
    await reportProduct(id, barcode);
  }

  async function resolveKnownBarcode(text: string): Promise<boolean> {
    const barcode = parseScannedBarcode(text);
    const product = await store.runQuery(findProductByBarcode, barcode);
    if (!product) return false;
    playHaptic(product.isArchived ? 'warning' : 'success');
    await (product.isArchived
      ? offerUnarchiving(product, barcode)
      : onProduct(product, findPackByBarcode(product, barcode)));
    return true;
  }

  async function resolveBarcode(text: string): Promise<void> {
    if (await resolveKnownBarcode(text)) return;
    playHaptic('warning');
    const barcode = parseScannedBarcode(text);
    const isConfirmed = await confirmAction({
      title: t('scanner.unknownTitle'),
      message: t('scanner.unknownMessage', { barcode }),
      confirmLabel: t('scanner.createProduct'),
    });
    if (isConfirmed)
      openForResult('ProductEdit', { initialValues: { barcode } }, (productId) =>
        reportProduct(productId, barcode),
      );
  }

  return { resolveBarcode, resolveKnownBarcode };
}
