import { z } from 'zod';

export interface Column<Value = unknown> {
  /** What people call it, the best first. Letter case, spaces and punctuation do not count. */
  headings: [string, ...string[]];
  isRequired?: true;
  /** Reads a trimmed cell. Every cell of a column that the file lacks is empty. */
  cell: z.ZodType<Value, string>;
}

export type Columns = Record<string, Column>;

export type Values<Of extends Columns> = { [Key in keyof Of]: z.output<Of[Key]['cell']> };

export function plainWord(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** A cell that holds one of a few words, each with its spellings, or nothing. */
export function choiceCell<Value>(
  choices: [Value, [string, ...string[]]][],
): z.ZodType<Value | null, string> {
  const message = `Use ${choices.map(([, [spelling]]) => spelling).join(' or ')}`;
  return z.string().transform((cell, ctx) => {
    const choice = choices.find(([, spellings]) => spellings.map(plainWord).includes(plainWord(cell)));
    if (!choice && cell !== '') ctx.addIssue(message);
    return choice ? choice[0] : null;
  });
}

export const yesNoCell = choiceCell([
  [true, ['yes', 'y', 'true', '1', 'x']],
  [false, ['no', 'n', 'false', '0']],
]);

/** A code of digits, which a spreadsheet may have taken for a number. */
export const codeCell = z
  .string()
  .refine(
    (cell) => !/\d([.,]\d+E\+?|E\+)\d+$/i.test(cell),
    'A spreadsheet has rounded this code. Format the column as text, and export the file again',
  )
  .overwrite((cell) => cell.replace(/^(\d+)[.,]00?$/, '$1'))
  .overwrite((cell) => (/^\d{1,3}([,. ]\d{3})+$/.test(cell) ? cell.replace(/\D/g, '') : cell));
