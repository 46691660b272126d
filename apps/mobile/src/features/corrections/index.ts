import type { AppFeature } from '../../shell/feature';

export const corrections: AppFeature = {};
