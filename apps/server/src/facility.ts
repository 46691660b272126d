import { Command } from 'commander';
import { adminCommands } from './features/admin/commands.ts';
import { formularyCommands } from './features/formulary/commands.ts';
import { orderCommands } from './features/orders/commands.ts';
import { runProgram } from './run-program.ts';

const program = new Command('facility').description('Set up and check a Bedside facility server.');
for (const command of [...adminCommands, ...formularyCommands, ...orderCommands]) program.addCommand(command);

await runProgram(() => program.parseAsync());
