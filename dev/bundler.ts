import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '@bedside/server/problem';
import { FACILITY_CODE } from '../test/stand-ins/invented-facility.ts';

export interface Bundler {
  /** Resolves once the web app is bundled, so that the first page opens at once. */
  ready: Promise<void>;
  stop: () => void;
}

/** Runs Expo's dev server on the dev app. */
export function startBundler(appUrl: string, serverUrl: string): Bundler {
  const { port, hostname } = new URL(appUrl);
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(
    process.execPath,
    [expo, 'start', '--port', port, '--host', hostname === 'localhost' ? 'localhost' : 'lan'],
    {
      cwd: path.join(import.meta.dirname, 'app'),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_PUBLIC_FACILITY_CODE: FACILITY_CODE,
        // Each run has a new database, so it must not meet the last run's phones.
        EXPO_PUBLIC_DEV_RUN: randomUUID(),
      },
    },
  );
  const stop = (): void => void metro.kill();
  process.once('exit', stop);

  const bundle = async (): Promise<void> => {
    while (metro.exitCode === null && !metro.killed) {
      const page = await fetch(appUrl).then(
        (reply) => reply.text(),
        () => '',
      );
      const script = /<script src="([^"]+)"/.exec(page)?.[1];
      if (script) return void (await (await fetch(new URL(script, appUrl))).arrayBuffer());
      await sleep(300);
    }
    throw new Problem('upstream', "Expo's bundler stopped. Its messages above say why.");
  };
  return { ready: bundle(), stop };
}
