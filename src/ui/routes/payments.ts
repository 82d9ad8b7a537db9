import type { Amount } from '../../core/lib';
import type { OrderKind } from '../../core/orders';
import type { AccountKey, PaymentInput } from '../../core/payments';

export type PaymentRoutes = {
  BalanceList: { kind: OrderKind };
  Account: { account: AccountKey };
  /** Without `orderId`, the payment or refund is on account. `dueAmount` fills the form. */
  PaymentEntry: { account: AccountKey; type: PaymentInput['type']; dueAmount: Amount; orderId?: string };
  OpeningBalance: { account: AccountKey };
};
