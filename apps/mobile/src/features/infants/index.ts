import type { AppFeature } from '../../shell/feature';

export const infants: AppFeature = {};
