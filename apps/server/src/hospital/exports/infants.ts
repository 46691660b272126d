import type { Exporters } from './exporter.ts';

export const infantExporters: Exporters = {};
