import type { AppFeature } from '../../shell/feature';

export const assignments: AppFeature = {};
