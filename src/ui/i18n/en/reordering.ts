export const reordering = {} as const;
