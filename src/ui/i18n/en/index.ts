import type { ErrorCode } from '../../../core/lib';
import { common, commonErrors } from './common';
import { home } from './home';
import { movementErrors, movements } from './movements';
import { orderErrors, orders } from './orders';
import { parties, partyErrors } from './parties';
import { categories, productErrors, products } from './products';
import { settings, settingsErrors } from './settings';

const errors = {
  ...commonErrors,
  ...settingsErrors,
  ...partyErrors,
  ...productErrors,
  ...movementErrors,
  ...orderErrors,
} satisfies Record<ErrorCode, string>;

export const en = { common, home, settings, parties, categories, products, movements, orders, errors };
