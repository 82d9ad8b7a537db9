export type LabelRoutes = Record<never, 'labels'>;
