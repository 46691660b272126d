import type { Exporters } from './exporter.ts';

export const medicationExporters: Exporters = {};
