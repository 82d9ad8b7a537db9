import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { indexBy } from '../../../../core/lib';
import { type Draft, type DraftLine, type OrderLineInput, getDraftPrice } from '../../../../core/orders';
import { formatPack, getPack } from '../../../../core/products';
import { SegmentedControl } from '../../../components';
import { useFormatters } from '../../../hooks';

/** Chooses between the base unit and the pack, and prices the line accordingly. */
export function DraftLinePackField({ draft, line }: { draft: Draft; line: DraftLine }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { values, setValues } = useFormikContext<OrderLineInput>();
  const { product } = line;
  // The line's pack stays on offer after the product's has changed.
  const packsBySize = indexBy([null, getPack(product), line.pack ?? null], (pack) => pack?.size);
  if (packsBySize.size === 1) return null;

  function choosePack(size: number | undefined): void {
    if (size === values.pack?.size) return;
    const pack = packsBySize.get(size) ?? null;
    const unitPrice = size === line.pack?.size ? line.unitPrice : getDraftPrice(draft, product, pack);
    void setValues({ ...values, pack, unitPrice });
  }

  return (
    <SegmentedControl
      label={t('products.unit')}
      options={[...packsBySize].map(([size, pack]) => ({
        value: size,
        label: pack ? formatPack(pack, product.unit, formatters) : product.unit || t('pricing.pack.single'),
      }))}
      value={values.pack?.size}
      onChange={choosePack}
    />
  );
}
