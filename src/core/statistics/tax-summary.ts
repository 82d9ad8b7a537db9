import type { Database } from '../database';
import type { Amount, Percent } from '../lib';
import type { OrderSum, StatisticsScope } from './model';
import { filterOrderLines, selectLineSum } from './queries';

/** `amount` is the net amount on which the tax is charged. */
export interface TaxRateSum extends OrderSum {
  taxPct: Percent;
  taxAmount: Amount;
}

export function sumByTaxRate(database: Database, scope: StatisticsScope): Promise<TaxRateSum[]> {
  return filterOrderLines(database, scope)
    .select(({ fn }) => [
      'taxPct',
      fn.sum<Amount>('taxShare').as('taxAmount'),
      ...selectLineSum({ ...scope, isNet: true }),
    ])
    .groupBy('taxPct')
    .orderBy('taxPct')
    .execute();
}
