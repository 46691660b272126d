import type { ServerFeature } from '../../feature.ts';

export const admissions: ServerFeature = {};
