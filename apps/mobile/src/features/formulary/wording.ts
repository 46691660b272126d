import { writeDecimal } from '@bedside/clinical/amounts';
import { type Drug, tallMan, writeIngredient, writeStrength } from '@bedside/clinical/drugs';
import { t } from './strings';

/** A line for each ingredient with its strength. */
export function writeContents({ ingredients, diluents = [], totalStrength }: Drug): string[] {
  const lines = [...ingredients, ...diluents].map((ingredient) => {
    const name = tallMan(writeIngredient(ingredient));
    return ingredient.strength ? `${name} ${writeStrength(ingredient.strength, writeDecimal)}` : name;
  });
  return totalStrength
    ? [...lines, t('total', { strength: writeStrength(totalStrength, writeDecimal) })]
    : lines;
}

/** "Injection · Pack of 2 mL" */
export function writePackaging({ form, release, packSize }: Drug): string {
  const isMeasured = packSize?.unit === 'mL' || packSize?.unit === 'g';
  return [
    form?.replace(/^./, (letter) => letter.toUpperCase()),
    release !== 'immediate' && t(`release.${release}`),
    isMeasured && t('packOf', { size: `${writeDecimal(packSize.value)} ${packSize.unit}` }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Of a normalised code. */
export function writeCode(code: string): string {
  if (/^\d{10}$/.test(code)) return t('ndc', { code });
  return /^\d{14}$/.test(code) ? t('gtin', { code }) : code;
}
