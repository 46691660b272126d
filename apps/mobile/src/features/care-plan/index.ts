import type { AppFeature } from '../../shell/feature';

export const carePlan: AppFeature = {};
