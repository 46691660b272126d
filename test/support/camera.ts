import bwipjs from 'bwip-js';
import type { Page } from '@playwright/test';

/** Gives the page a camera that films a canvas, so that real pictures reach the real decoder. */
export async function fitCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const scene: { picture: HTMLImageElement | null } = { picture: null };
    const draw = () => {
      const pen = canvas.getContext('2d');
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, 640, 480);
      if (!scene.picture) return;
      const scale = Math.min(1, 600 / scene.picture.width, 440 / scene.picture.height);
      const [width, height] = [scene.picture.width * scale, scene.picture.height * scale];
      pen.drawImage(
        scene.picture,
        Math.round((640 - width) / 2),
        Math.round((480 - height) / 2),
        width,
        height,
      );
    };
    let filming;
    Object.assign(window, { cameraScene: scene });
    navigator.mediaDevices.getUserMedia = async () => {
      filming ??= setInterval(draw, 100);
      draw();
      return canvas.captureStream();
    };
  });
}

/** Holds a PNG in front of the camera or, given null, takes it away. */
export async function showPicture(page: Page, png: Buffer | null) {
  await page.evaluate(async (base64) => {
    const picture = base64 ? Object.assign(new Image(), { src: `data:image/png;base64,${base64}` }) : null;
    await picture?.decode();
    window.cameraScene.picture = picture;
  }, png?.toString('base64'));
}

/** Blocks the page's main thread, and then waits until the decoder has finished with a new frame. */
export async function stallDecoder(page: Page, durationMs: number) {
  await page.evaluate(async (durationMs) => {
    const endMs = performance.now() + durationMs;
    while (performance.now() < endMs);
    const captureFrame = window.createImageBitmap.bind(window);
    let frameCount = 0;
    await new Promise<void>((resolve) => {
      window.createImageBitmap = (source: ImageBitmapSource) => {
        if (++frameCount === 2) resolve();
        return captureFrame(source);
      };
    });
  }, durationMs);
}

/** `symbology` is bwip-js's name for it: code128, upca, gs1datamatrix, qrcode. */
export function drawBarcode(symbology: string, text: string) {
  return bwipjs.toBuffer({ bcid: symbology, text, scale: 3, padding: 10, backgroundcolor: 'FFFFFF' });
}
