import type { Exporters } from './exporter.ts';

export const observationExporters: Exporters = {};
