import type { Database } from '../database';
import type { Amount, Percent } from '../lib';
import type { OrderSum, StatisticsScope } from './model';
import { selectLineSum } from './queries';
import { filterOrderLines, sumWithCredits } from './sources';

/** `amount` is the net amount on which the tax is charged. */
export interface TaxRateSum extends OrderSum {
  taxPct: Percent;
  taxAmount: Amount;
  credit?: TaxRateSum;
}

export async function sumByTaxRate(database: Database, scope: StatisticsScope): Promise<TaxRateSum[]> {
  const sums = await sumWithCredits<TaxRateSum>(scope, {
    key: 'taxPct',
    emptyFigures: { taxAmount: 0 },
    sumGroups: (source) =>
      filterOrderLines(database, source)
        .select(({ fn }) => [
          'taxPct',
          fn.sum<Amount>('taxShare').as('taxAmount'),
          ...selectLineSum({ ...scope, isNet: true }),
        ])
        .groupBy('taxPct')
        .execute(),
  });
  return sums.sort((a, b) => a.taxPct - b.taxPct);
}
