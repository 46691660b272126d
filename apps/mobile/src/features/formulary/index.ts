import type { AppFeature } from '../../shell/feature';

export const formulary: AppFeature = {};
