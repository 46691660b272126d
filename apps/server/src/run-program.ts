import { Problem } from './problem.ts';

/** A problem that the person can mend is one line. Anything else is a bug, and keeps its stack. */
export async function runProgram(program: () => Promise<unknown>): Promise<void> {
  try {
    await program();
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}
