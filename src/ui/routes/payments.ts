export type PaymentRoutes = Record<never, 'payments'>;
