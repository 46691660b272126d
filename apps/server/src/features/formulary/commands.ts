import type { Command } from 'commander';

export const formularyCommands: Command[] = [];
