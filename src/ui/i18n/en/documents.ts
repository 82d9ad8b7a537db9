export const documents = {} as const;

export const documentErrors = {} as const;
