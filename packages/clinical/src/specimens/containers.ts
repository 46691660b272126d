import type { DrawMethod } from './lab-order.ts';

/** The name under which each kind of container is recorded when a nurse chooses it. */
export const containerNames = {
  culture: 'Blood culture bottle',
  citrate: 'Light blue (citrate)',
  red: 'Red (serum)',
  gold: 'Gold (serum separator)',
  heparin: 'Green (heparin)',
  edta: 'Lavender (EDTA)',
  pink: 'Pink (EDTA)',
  fluoride: 'Grey (fluoride)',
  gas: 'Blood gas syringe or capillary',
  cup: 'Specimen cup',
  swab: 'Swab',
  card: 'Blood spot card',
} as const;
export type ContainerKind = keyof typeof containerNames;

/** The first match wins: a urine tube can be grey, and a gas syringe holds heparin. */
const containerWords: [ContainerKind | null, RegExp][] = [
  [null, /\b(royal|dark|navy|tan|black|white|pearl|yellow)\b/i],
  ['cup', /\b(urine|stool|sputum|cup)\b/i],
  ['swab', /swab\b/i],
  ['card', /\b(card|filter paper)\b/i],
  ['gas', /\bgas\b/i],
  ['culture', /\b(blood culture|culture bottles?|(an)?aerobic)\b/i],
  ['fluoride', /\b(fluoride|oxalate)\b/i],
  ['pink', /\bpink\b/i],
  ['edta', /edta\b|\b(lavender|purple)\b/i],
  ['citrate', /\b(citrate|blue)\b/i],
  ['heparin', /\b(heparin|green|mint|pst)\b/i],
  ['gold', /\b(gold|sst|serum separator)\b/i],
  ['red', /\b(red|serum)\b/i],
  ['fluoride', /\bgr[ae]y\b/i],
];

/** Null for a container whose colour and place in the draw its name does not settle. */
export function containerKind(container: string | null): ContainerKind | null {
  return containerWords.find(([, words]) => words.test(container ?? ''))?.[0] ?? null;
}

/** Only tests whose tube is the same in every laboratory. Chemistry goes in green or gold by local choice. */
const usualKinds: [ContainerKind, RegExp][] = [
  ['culture', /^(blood cultures?|culture, blood)\b/i],
  ['gas', /\bblood gas(es)?\b/i],
  ['edta', /^(cbc|complete blood count|full blood count|hba1c|ha?emoglobin a1c)\b/i],
  ['citrate', /^(pt\W+inr|inr|a?ptt|prothrombin time|d-dimer|fibrinogen)\b/i],
  ['cup', /^urinalysis\b/i],
];

export function usualContainer(test: string): string | null {
  const kind = usualKinds.find(([, words]) => words.test(test))?.[0];
  return kind ? containerNames[kind] : null;
}

const drawOrders: Record<DrawMethod, (ContainerKind | null)[]> = {
  venous: ['culture', 'citrate', 'red', 'gold', 'heparin', 'gas', 'edta', 'pink', 'fluoride'],
  'heel-stick': ['gas', 'edta', 'pink', 'heparin', 'citrate', 'fluoride', 'red', 'gold'],
};

/** Lower is drawn first. Whatever is not a known blood tube comes last. */
export function placeInDraw(container: string | null, method: DrawMethod): number {
  const order = drawOrders[method];
  const place = order.indexOf(containerKind(container));
  return place === -1 ? order.length : place;
}

export function holdsBlood(container: string): boolean {
  return drawOrders.venous.includes(containerKind(container));
}
