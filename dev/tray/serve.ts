import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { outsideTransaction } from '@bedside/server/context';
import { toSVG } from 'bwip-js';
import escapeHtml from 'escape-html';
import { renderZpl } from '../../test/stand-ins/printer.ts';
import type { DevFacility } from '../start-facility.ts';
import { listShelves, type Shelf, type Supply } from './supplies.ts';

const drawings = new Map<string, string>();

function drawBarcode({ code, symbology }: Supply): string {
  const options = {
    code128: { bcid: 'code128', text: code, height: 12 },
    qrcode: { bcid: 'qrcode', text: code },
    'gs1-datamatrix': { bcid: 'datamatrix', text: `^FNC1${code}`, parsefnc: true },
  }[symbology];
  const drawing = drawings.get(code) ?? toSVG(options);
  drawings.set(code, drawing);
  return drawing;
}

function writeShelf({ title, story, supplies }: Shelf): string {
  const buttons = supplies.map(
    (supply) =>
      `<button class="${supply.symbology}" data-code="${escapeHtml(supply.code)}">${drawBarcode(supply)}
        <span><b>${supply.kind}</b> ${escapeHtml(supply.name)}</span></button>`,
  );
  return `<section><h2>${escapeHtml(title)}</h2><p>${escapeHtml(story)}</p><div>${buttons.join('')}</div></section>`;
}

async function writePrinterShelf(zpl: string | undefined): Promise<string> {
  if (zpl === undefined) return '';
  const png = drawings.get(zpl) ?? (await renderZpl(zpl)).toString('base64');
  drawings.set(zpl, png);
  return `<section><h2>Label printer</h2><img alt="The last label printed" src="data:image/png;base64,${png}"></section>`;
}

async function writeShelves({ server, printedLabels }: DevFacility): Promise<string> {
  const shelves = await listShelves(outsideTransaction(server.services));
  return (await writePrinterShelf(printedLabels.at(-1))) + shelves.map(writeShelf).join('');
}

/** The page to open: the app in a phone-sized frame, beside things to scan. */
export function createTray(facility: DevFacility, appUrl: string): Server {
  const writePage = async (url?: string): Promise<string> =>
    url === '/shelves'
      ? writeShelves(facility)
      : (await readFile(new URL('page.html', import.meta.url), 'utf8')).replace('APP_URL', appUrl);

  return createServer((request, response) => {
    writePage(request.url).then(
      (html) => response.setHeader('content-type', 'text/html; charset=utf-8').end(html),
      () => response.writeHead(500).end(),
    );
  });
}
