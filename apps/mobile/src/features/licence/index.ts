import type { AppFeature } from '../../shell/feature';

export const licence: AppFeature = {};
