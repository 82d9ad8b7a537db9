import type { TFunction } from 'i18next';
import type { MovementExportLabels, OrderExportLabels } from '../../core/spreadsheets';

const GROUP_OPTIONS = { returnObjects: true } as const;

export function getOrderExportLabels(t: TFunction): OrderExportLabels {
  return {
    sheetNames: t('exporting.sheetNames', GROUP_OPTIONS),
    headers: t('exporting.headers', GROUP_OPTIONS),
    pricingHeaders: t('pricing.exportHeaders', GROUP_OPTIONS),
    taxModes: {
      included: t('pricing.taxInclusive.included'),
      excluded: t('documents.catalogue.taxExcluded'),
    },
    kinds: t('orders.kind', GROUP_OPTIONS),
    statuses: t('orders.status', GROUP_OPTIONS),
  };
}

export function getMovementExportLabels(t: TFunction): MovementExportLabels {
  return {
    sheetName: t('movements.title'),
    headers: t('exporting.headers', GROUP_OPTIONS),
    types: t('movements.type', GROUP_OPTIONS),
    sources: {
      ...t('movements.source', GROUP_OPTIONS),
      reversal: t('movements.reversal'),
      stockCount: t('stockCount.title'),
    },
  };
}
