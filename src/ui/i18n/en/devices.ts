export const devices = {} as const;

export const deviceErrors = {} as const;
