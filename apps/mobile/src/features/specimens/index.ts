import type { AppFeature } from '../../shell/feature';

export const specimens: AppFeature = {};
