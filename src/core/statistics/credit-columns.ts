import { type OrderSum, getAmountAfterCredits } from './model';
import type { ReportColumn, ReportLabels, ReportValue } from './table-model';

export interface CreditColumns {
  columns: ReportColumn[];
  listValues: (sum: OrderSum | null) => ReportValue[];
}

/** Returns the columns that follow an amount: its credit notes and the amount after them. None unless `total` has a credit. */
export function createCreditColumns(
  total: OrderSum,
  labels: ReportLabels,
  placement?: 'adjustment',
): CreditColumns {
  if (!total.credit) return { columns: [], listValues: () => [] };
  return {
    columns: [
      { title: labels.credited, type: 'amount', placement: 'adjustment' },
      { title: labels.afterCredits, type: 'amount', placement },
    ],
    listValues: (sum) =>
      sum ? [getAmountAfterCredits(sum) - sum.amount, getAmountAfterCredits(sum)] : [null, null],
  };
}
