import type { ErrorCode } from '../../../core/lib';
import { backup, backupErrors } from './backup';
import { common, commonErrors } from './common';
import { costing } from './costing';
import { devices, deviceErrors } from './devices';
import { documents, documentErrors } from './documents';
import { exporting, exportErrors } from './exporting';
import { fulfilment, fulfilmentErrors } from './fulfilment';
import { home } from './home';
import { importing, importErrors } from './importing';
import { labels, labelErrors } from './labels';
import { movementErrors, movements } from './movements';
import { orderErrors, orders } from './orders';
import { parties, partyErrors } from './parties';
import { payments, paymentErrors } from './payments';
import { pricing, pricingErrors } from './pricing';
import { categories, productErrors, products } from './products';
import { reordering } from './reordering';
import { sampleData, sampleDataErrors } from './sample-data';
import { scanner } from './scanner';
import { settings, settingsErrors } from './settings';
import { statistics } from './statistics';
import { stockCount, stockCountErrors } from './stock-count';

const errors = {
  ...commonErrors,
  ...settingsErrors,
  ...partyErrors,
  ...productErrors,
  ...movementErrors,
  ...orderErrors,
  ...backupErrors,
  ...deviceErrors,
  ...documentErrors,
  ...exportErrors,
  ...importErrors,
  ...sampleDataErrors,
  ...fulfilmentErrors,
  ...labelErrors,
  ...paymentErrors,
  ...pricingErrors,
  ...stockCountErrors,
} satisfies Record<ErrorCode, string>;

export const en = {
  common,
  home,
  settings,
  parties,
  categories,
  products,
  movements,
  orders,
  backup,
  devices,
  documents,
  exporting,
  importing,
  sampleData,
  scanner,
  statistics,
  costing,
  fulfilment,
  labels,
  payments,
  pricing,
  reordering,
  stockCount,
  errors,
};
