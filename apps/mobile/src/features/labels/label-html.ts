import { type Label, LABEL_DOTS, LABEL_MM, layOutLabel } from '@bedside/clinical/labels';
import escapeHtml from 'escape-html';
import { toString as drawQrCode } from 'qrcode';
import { Explained } from '../../ui/explain';
import { t } from './strings';

async function toSvg(label: Label): Promise<string> {
  const layout = layOutLabel(label);
  if (!layout) throw new Explained(t('tooLong'));
  const { rows, code } = layout;
  const words = rows.map(
    ({ text, x, baseline, size }) =>
      `<text x="${x}" y="${baseline}" font-size="${size}">${escapeHtml(text)}</text>`,
  );
  return `<svg viewBox="0 0 ${LABEL_DOTS.width} ${LABEL_DOTS.height}">
    ${words.join('\n')}
    <svg x="${code.x}" y="${code.y}" width="${code.size}" height="${code.size}">
      ${await drawQrCode(label.code, { type: 'svg', margin: 0 })}
    </svg>
  </svg>`;
}

/** One page for each label. It has no title, since print queues keep the titles of their jobs. */
export async function labelsAsHtml(labels: Label[]): Promise<string> {
  const [width, height] = [`${LABEL_MM.width}mm`, `${LABEL_MM.height}mm`];
  return `<!doctype html>
    <meta charset="utf-8">
    <style>
      @page { size: ${width} ${height}; margin: 0 }
      body { margin: 0; font-family: Helvetica, Arial, sans-serif }
      body > svg { display: block; width: ${width}; height: ${height}; break-inside: avoid }
    </style>
    ${(await Promise.all(labels.map(toSvg))).join('')}`;
}
