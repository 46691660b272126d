import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { startPrinter } from '../stand-ins/printer.ts';
import type { Ward } from './ward.ts';

/** Gives every unit the same stand-in printer. */
export async function fitPrinter(ward: Ward) {
  const printer = await startPrinter();
  await ward.db.updateTable('units').set({ printerAddress: printer.address }).execute();
  ward.server.services.stopping.addEventListener('abort', printer.switchOff);
  return printer;
}

export async function decodeBarcodes(png: Buffer): Promise<string[]> {
  const wasm = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  return (await readBarcodes(png)).map(({ text }) => text);
}
