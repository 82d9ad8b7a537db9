export const costing = {} as const;
