import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

const COMPILE_CACHE_DIRECTORY = path.join(import.meta.dirname, '../../node_modules/.cache/node');

/** Runs `npm start` or `npm run facility` as a process of its own, with only these settings and away from any `.env`. */
export function startProgram(
  program: 'main' | 'facility',
  settings: Record<string, string>,
  args: string[] = [],
) {
  const file = path.join(import.meta.dirname, `../../apps/server/src/${program}.ts`);
  // Without the cache, every process strips and compiles the whole server again.
  const env = { NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY, ...settings };
  const child = spawn(process.execPath, [file, ...args], { cwd: tmpdir(), env });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return {
    ended,
    listening: async () => {
      while (!output.stdout.includes('listening')) {
        if ('exitCode' in (await Promise.race([once(child.stdout, 'data'), ended])))
          throw new Error(output.stderr);
      }
    },
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    },
  };
}
