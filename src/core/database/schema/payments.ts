export type PaymentTables = Record<never, 'payments'>;

export const PAYMENT_TABLES_SQL = '';
