export const sampleData = {} as const;

export const sampleDataErrors = {} as const;
