export const appSearch = {} as const;
