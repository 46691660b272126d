import { Command } from 'commander';
import { facilityCommands } from './features/facility/commands.ts';
import { formularyCommands } from './features/formulary/commands.ts';
import { licenceCommands } from './features/licence/commands.ts';
import { orderCommands } from './features/orders/commands.ts';
import { staffCommands } from './features/staff/commands.ts';
import { runProgram } from './run-program.ts';

const program = new Command('facility').description('Set up and check a Bedside facility server.');
const commands = [facilityCommands, staffCommands, licenceCommands, formularyCommands, orderCommands].flat();
for (const command of commands) program.addCommand(command);

await runProgram(() => program.parseAsync());
