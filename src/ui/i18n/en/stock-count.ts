export const stockCount = {} as const;

export const stockCountErrors = {} as const;
