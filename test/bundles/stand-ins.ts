import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const STAND_IN =
  /^\/?(\.\.\/)*(test|dev|bench)\/|\.test\.tsx?$|node_modules\/(msw|@msw|oidc-provider|@medplum|bwip-js|fast-check)/;
const PRODUCT_FILE = /^\/?apps\/mobile\/src\/sync\/queue\.ts$/;

const sourcesOf = ({ sources, sections }) => sources ?? sections.flatMap(({ map }) => sourcesOf(map));

const output = mkdtempSync(path.join(tmpdir(), 'bedside-bundles-'));
try {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'all',
      '--source-maps',
      '--output-dir',
      output,
      ...(process.arch === 'arm64' && process.platform === 'linux' ? ['--no-bytecode'] : []),
    ],
    {
      cwd: path.join(import.meta.dirname, '../../apps/mobile'),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  for (const platform of ['android', 'ios', 'web']) {
    const maps = globSync(`${output}/_expo/static/js/${platform}/*.map`);
    const sources: string[] = maps.flatMap((map) => sourcesOf(JSON.parse(readFileSync(map, 'utf8'))));
    // Were the paths written another way, the search for stand-ins could not fail.
    if (!sources.some((source) => PRODUCT_FILE.test(source)))
      throw new Error(`The ${platform} source map does not list the app's files.`);
    const standIns = sources.filter((source) => STAND_IN.test(source));
    if (standIns.length > 0)
      throw new Error(`The ${platform} bundle holds stand-ins: ${standIns.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none of them a stand-in`);
  }
} finally {
  rmSync(output, { recursive: true, force: true });
}
