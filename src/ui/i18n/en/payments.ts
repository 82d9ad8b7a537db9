export const payments = {} as const;

export const paymentErrors = {} as const;
