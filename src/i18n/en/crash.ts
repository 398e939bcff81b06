export const crash = {} as const;
