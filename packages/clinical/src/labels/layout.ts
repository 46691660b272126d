import { type Label, labelLines } from './label.ts';

/** 2¼ × 1¼ inch stock. All other measures are in the dots of a 203 dpi printer, 8 to the millimetre. */
export const LABEL_MM = { width: 57, height: 32 };
export const LABEL_DOTS = { width: LABEL_MM.width * 8, height: LABEL_MM.height * 8 };

const MARGIN = 16;
const CODE_SIZE = 126;
const TEXT_SIZES = [26, 24, 22, 20, 19, 18, 17, 16, 15, 14];

interface TextRow {
  text: string;
  x: number;
  baseline: number;
  size: number;
}

export interface LabelLayout {
  rows: TextRow[];
  code: { x: number; y: number; size: number };
}

/** In ems, and never less than a printer's or a browser's sans-serif needs. */
function widthOf(text: string): number {
  const widthOfOne = (letter: string): number => {
    if (/[ ijlI.,:']/.test(letter)) return 0.3;
    if (/[mwMW]/.test(letter)) return 0.95;
    if (/[a-z\d()/]/.test(letter)) return 0.56;
    return /[A-Z]/.test(letter) ? 0.74 : 1;
  };
  const letters = [...text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')];
  return letters.reduce((sum, letter) => sum + widthOfOne(letter), 0);
}

/** Breaks between words, and inside a word only where it is longer than a row. */
function wrap(text: string, ems: number): string[] {
  const words = text.normalize('NFC').split(/\s+/);
  const pieces = words.flatMap((word) => (widthOf(word) > ems ? [' ', ...word] : [` ${word}`]));
  const rows: string[] = [];
  let row = '';
  for (const piece of pieces) {
    if (row !== '' && widthOf(row + piece) > ems) {
      rows.push(row);
      row = '';
    }
    row = (row + piece).trimStart();
  }
  return [...rows, row];
}

function setText(lines: string[], { x, y, size }: { x: number; y: number; size: number }): TextRow[] {
  return lines
    .flatMap((line) => wrap(line, (LABEL_DOTS.width - MARGIN / 2 - x) / size))
    .map((text, index) => ({ text, x, size, baseline: y + Math.round(size * (0.85 + index * 1.1)) }));
}

function layOutAt(label: Label, size: number): LabelLayout {
  const name = setText([label.name], { x: MARGIN, y: MARGIN, size: Math.round(size * 1.3) });
  const y = Math.max(...name.map(({ baseline }) => baseline)) + MARGIN;
  const details = setText(labelLines(label), { x: CODE_SIZE + 2 * MARGIN, y, size });
  return { rows: [...name, ...details], code: { x: MARGIN, y: y + MARGIN / 2, size: CODE_SIZE } };
}

/** The label in the largest type that holds all of it. Null if none does, since nothing may be left off. */
export function layOutLabel(label: Label): LabelLayout | null {
  const fits = ({ rows, code }: LabelLayout): boolean =>
    Math.max(code.y + code.size, ...rows.map(({ baseline }) => baseline)) <= LABEL_DOTS.height - MARGIN;
  const words = label.name.normalize('NFC').split(/\s+/);
  const keepsWordsWhole = ({ rows }: LabelLayout): boolean =>
    words.every((word) => rows.some(({ text }) => text.includes(word)));
  const fitting = TEXT_SIZES.map((size) => layOutAt(label, size)).filter(fits);
  return fitting.find(keepsWordsWhole) ?? fitting[0] ?? null;
}
