export type FulfilmentRoutes = Record<never, 'fulfilment'>;
