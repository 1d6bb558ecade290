export const whereAmI = {} as const;
