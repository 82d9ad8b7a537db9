export { AccountScreen as Account } from './AccountScreen';
export { BalanceListScreen as BalanceList } from './BalanceListScreen';
export { OpeningBalanceScreen as OpeningBalance } from './OpeningBalanceScreen';
export { PaymentEntryScreen as PaymentEntry } from './PaymentEntryScreen';
