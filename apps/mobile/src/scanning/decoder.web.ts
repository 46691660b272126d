import { BarcodeDetector, type BarcodeDetectorOptions, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** Many unit-dose packs carry GS1 DataBar, which expo-camera has no way to ask for. */
class DetectorWithDataBar extends BarcodeDetector {
  constructor({ formats = [] }: BarcodeDetectorOptions = {}) {
    super({ formats: [...formats, 'databar', 'databar_limited', 'databar_expanded'] });
  }
}

/** Gives expo-camera the bundled decoder. It would otherwise fetch one from a CDN. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
  Object.assign(globalThis, { BarcodeDetector: DetectorWithDataBar });
}
