import type { ErrorCode } from '../../../core/lib';
import { common, commonErrors } from './common';
import { home } from './home';
import { movementErrors, movements } from './movements';
import { orderErrors, orders } from './orders';
import { parties, partyErrors } from './parties';
import { categories, productErrors, products } from './products';
import { settings, settingsErrors } from './settings';
import { backup, backupErrors } from './backup';
import { devices, deviceErrors } from './devices';
import { documents, documentErrors } from './documents';
import { exporting, exportErrors } from './exporting';
import { importing, importErrors } from './importing';
import { sampleData, sampleDataErrors } from './sample-data';
import { scanner } from './scanner';
import { statistics } from './statistics';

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
  errors,
};
