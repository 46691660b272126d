import type { AppFeature } from '../../shell/feature';

export const admissions: AppFeature = {};
