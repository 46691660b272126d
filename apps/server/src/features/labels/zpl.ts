import { type Label, LABEL_DOTS, layOutLabel } from '@bedside/clinical/labels';
import { Problem } from '../../problem.ts';

/** The bytes that each size of QR code holds at error correction M. The first is 21 modules wide. */
const QR_CAPACITIES = [14, 26, 42, 62, 84, 106, 122, 152, 180, 213, 251, 287, 331];

/** A printer obeys `^` and `~` wherever they stand, so all but plain characters go as hex bytes. */
function field(text: string): string {
  const escaped = text.replace(/[^A-Za-z0-9 ,.:-]/gu, (character) =>
    Buffer.from(character).toString('hex').toUpperCase().replace(/../g, '_$&'),
  );
  return `^FH^FD${escaped}^FS`;
}

export function toZpl(label: Label): string {
  const layout = layOutLabel(label);
  if (!layout) throw new Problem('invalid', 'The text is too long to fit on a label.');
  const { rows, code } = layout;
  const modules = 21 + 4 * QR_CAPACITIES.findIndex((bytes) => bytes >= Buffer.byteLength(label.code));
  return [
    `^XA^CI28^PW${LABEL_DOTS.width}^LL${LABEL_DOTS.height}^LH0,0`,
    ...rows.map(({ text, x, baseline, size }) => `^FT${x},${baseline}^A0N,${size},${size}${field(text)}`),
    `^FO${code.x},${code.y}^BQN,2,${Math.floor(code.size / modules)}${field(`MA,${label.code}`)}`,
    '^XZ\n',
  ].join('\n');
}
