export const labels = {} as const;

export const labelErrors = {} as const;
