import type { AppFeature } from '../../shell/feature';

export const observations: AppFeature = {};
