export const importing = {} as const;

export const importErrors = {} as const;
