import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** Gives expo-camera the bundled decoder. It would otherwise fetch one from a CDN. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
  Object.assign(globalThis, { BarcodeDetector });
}
