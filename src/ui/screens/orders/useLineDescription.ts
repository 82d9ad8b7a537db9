import { isolateText } from '../../../core/lib';
import type { OrderLine } from '../../../core/orders';
import { joinDetails } from '../../components';
import { useFormatters } from '../../hooks';

/** Returns text such as `2 Case × €18.00 · −10% · 48 pcs`. */
export function useLineDescription(line: OrderLine, currency: string): string {
  const { direction, formatPercent, formatPrice, formatQuantity } = useFormatters();
  return joinDetails(
    `${formatQuantity(line.qty, line.packName ?? line.unit)} × ${isolateText(formatPrice(line.unitPrice, currency), direction)}`,
    line.discountPct > 0 && formatPercent(-line.discountPct),
    line.packName !== null && formatQuantity(line.baseQty, line.unit),
  );
}
