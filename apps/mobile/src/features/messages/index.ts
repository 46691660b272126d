import type { AppFeature } from '../../shell/feature';

export const messages: AppFeature = {};
