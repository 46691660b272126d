import type { Command } from 'commander';

export const orderCommands: Command[] = [];
