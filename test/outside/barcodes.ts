import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { readPackCode } from '@bedside/clinical/barcodes';
import { chromium } from '@playwright/test';
import config from '../../playwright.config.ts';
import { type Check, commonest, type Measure } from './check.ts';

/** Those that the app's web build asks its decoder for. */
const FORMATS = [
  'code_128',
  'code_39',
  'data_matrix',
  'qr_code',
  'aztec',
  'pdf417',
  'upc_a',
  'ean_13',
  'itf',
  'databar',
  'databar_limited',
  'databar_expanded',
];

/** A string that GS1 accepts names a pack if it has a GTIN. Any other must name none. */
function gs1Verdicts(folder: string, file: string): Measure {
  const strings: { input: string; valid: boolean; data: string }[] = JSON.parse(
    readFileSync(path.join(folder, 'barcodes/strings', file), 'utf8'),
  );
  const wrong = strings.filter(({ input, valid, data }) => {
    const gtin = valid ? /(?:^\^01|\/01\/)(\d{14})/.exec(data)?.[1] : undefined;
    const lot = /(?:^\^01\d{14}|\^)10([^^]+)/.exec(data)?.[1] ?? null;
    const reading = readPackCode(input);
    return reading.kind === 'pack'
      ? reading.pack.gtin !== gtin || reading.pack.lot !== lot
      : gtin !== undefined;
  });
  return {
    source: 'GS1',
    name: `strings of ${file} read as GS1 reads them`,
    count: strings.length - wrong.length,
    of: strings.length,
    target: { atLeast: 1 },
    notes: wrong.map(({ input }) => JSON.stringify(input)),
  };
}

async function decodePhotos(files: string[]): Promise<string[][]> {
  const browser = await chromium.launch(config.use?.launchOptions);
  try {
    const page = await browser.newPage();
    const fileOf = (name: string, relative = '') =>
      fileURLToPath(new URL(relative, import.meta.resolve(name)));
    await page.addScriptTag({ path: fileOf('barcode-detector/ponyfill', '../iife/ponyfill.js') });
    const [wasm, ...photos] = [fileOf('zxing-wasm/reader/zxing_reader.wasm'), ...files].map((file) =>
      readFileSync(file, 'base64'),
    );
    return await page.evaluate(
      async ({ wasm, photos, formats }) => {
        const { BarcodeDetector, prepareZXingModule } = Reflect.get(globalThis, 'BarcodeDetectionAPI');
        const bytesOf = (base64 = '') => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
        prepareZXingModule({ overrides: { wasmBinary: bytesOf(wasm).buffer } });
        const texts: string[][] = [];
        for (const photo of photos) {
          const found = await new BarcodeDetector({ formats }).detect(
            await createImageBitmap(new Blob([bytesOf(photo)])),
          );
          texts.push(found.map(({ rawValue }) => rawValue));
        }
        return texts;
      },
      { wasm, photos, formats: FORMATS },
    );
  } finally {
    await browser.close();
  }
}

async function photosRead(folder: string): Promise<Measure> {
  const files = globSync('barcodes/zxing*/*/*.{png,jpg,webp}', { cwd: folder }).map((file) =>
    path.join(folder, file),
  );
  const texts = await decodePhotos(files);
  // Decoders differ in brackets, separators, the identifier 01 and the zeros before a GTIN.
  const bare = (text: string) => text.replace(/<\w+>|[\s()\p{Cc}]/gu, '').replace(/^(01(?=\d{14}))?0*/, '');
  const missed = files.filter((file, index) => {
    const expected = bare(readFileSync(file.replace(/\.\w+$/, '.txt'), 'utf8'));
    return !texts[index]?.map(bare).includes(expected);
  });
  return {
    source: 'ZXing',
    name: 'photos that the web decoder reads',
    count: files.length - missed.length,
    of: files.length,
    notes: commonest(missed.map((file) => path.basename(path.dirname(file)))),
  };
}

export const checkBarcodes: Check = async (folder) => [
  gs1Verdicts(folder, 'gs1-scan-data.json'),
  gs1Verdicts(folder, 'gs1-bracketed.json'),
  await photosRead(folder),
];
