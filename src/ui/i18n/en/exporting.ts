export const exporting = {} as const;

export const exportErrors = {} as const;
