import type { AppFeature } from '../../shell/feature';

export const hospitalLink: AppFeature = {};
