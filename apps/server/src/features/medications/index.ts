import type { ServerFeature } from '../../feature.ts';
import { loadSections } from './sections.ts';

export const medications: ServerFeature = { chartSections: loadSections };
