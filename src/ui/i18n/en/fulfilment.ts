export const fulfilment = {} as const;

export const fulfilmentErrors = {} as const;
