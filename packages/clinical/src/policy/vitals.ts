export const vitalsPolicy = {} as const;
