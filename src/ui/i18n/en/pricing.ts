export const pricing = {} as const;

export const pricingErrors = {} as const;
