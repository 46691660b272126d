import { type Day, type Instant, toInstant, wallClock, type Zone } from '../time/index.ts';
import {
  checkDigit,
  DIGITAL_LINK,
  type Elements,
  readBracketed,
  readDigitalLink,
  readElementString,
  SEPARATOR,
} from './gs1.ts';
import { gtinOfNdc, ndcOfGtin, tenDigitNdcs } from './ndc.ts';

export interface PackCode {
  /** 14 digits. Null only for an 11-digit NDC that stands for either of two packs' codes. */
  gtin: string | null;
  /** 10 digits. */
  ndc: string | null;
  lot: string | null;
  serial: string | null;
  /** The last day on which the pack may be used. */
  expires: Day | null;
}

export type Damage = 'check-digit' | 'malformed' | 'expiry-date' | 'no-product';

export type PackReading =
  | { kind: 'pack'; pack: PackCode }
  /** It has the look of a pack's code but breaks its rules: scan again. */
  | { kind: 'damaged'; cause: Damage }
  /** Not a manufacturer's code. It may still be a pharmacy's own. */
  | { kind: 'other' };

const SYMBOLOGY = /^\][A-Za-z]\d/;
const GS1_SYMBOLOGY = /^\](?:C1|e\d|d2|Q3|J1|z1)/;

/** Without the prefix by which a scanner names the kind of barcode. */
export function bareCode(text: string): string {
  return text.trim().replace(SYMBOLOGY, '');
}

/** YYMMDD, where day 00 is the month's last. */
function readExpiry(digits: string): Day | null {
  const [year = 0, month = 0, day = 0] = [0, 2, 4].map((place) => Number(digits.slice(place, place + 2)));
  // GS1 reads a year more than 50 ahead as the last century's. No drug keeps for 50 years either.
  const fullYear = year + (year < 78 ? 2000 : 1900);
  const date = toInstant(day === 0 ? Date.UTC(fullYear, month, 0) : Date.UTC(fullYear, month - 1, day));
  return Number(date.slice(5, 7)) === month ? date.slice(0, 10) : null;
}

function fromElements(elements: Elements | null): PackReading {
  if (!elements) return { kind: 'damaged', cause: 'malformed' };
  const gtin = elements.get('01');
  if (!gtin) return { kind: 'damaged', cause: 'no-product' };
  if (!gtin.endsWith(checkDigit(gtin.slice(0, 13)))) return { kind: 'damaged', cause: 'check-digit' };
  const expiry = elements.get('17');
  const expires = expiry ? readExpiry(expiry) : null;
  if (expiry && !expires) return { kind: 'damaged', cause: 'expiry-date' };
  const [lot = null, serial = null] = [elements.get('10'), elements.get('21')];
  return { kind: 'pack', pack: { gtin, ndc: ndcOfGtin(gtin), lot, serial, expires } };
}

function fromGtin(digits: string): PackReading {
  return fromElements(new Map([['01', digits.padStart(14, '0')]]));
}

/** Reads whatever a manufacturer prints on a pack, scanned or typed. */
export function readPackCode(text: string): PackReading {
  const scanned = text.trim();
  const code = bareCode(scanned);
  if (/^\(\d/.test(code)) return fromElements(readBracketed(code));
  if (DIGITAL_LINK.test(code)) return fromElements(readDigitalLink(code));
  if (scanned.startsWith(']E')) {
    return /^\]E(?:0\d{13}|4\d{8})$/.test(scanned) ? fromGtin(code) : fromElements(null);
  }
  if (/^\d{12,14}$/.test(code)) return fromGtin(code);
  if (GS1_SYMBOLOGY.test(scanned) || code.includes(SEPARATOR) || /^(?:1[17]\d{6})*01\d{13}/.test(code)) {
    return fromElements(readElementString(code));
  }
  const [ndc, otherNdc] = tenDigitNdcs(code);
  if (!ndc) return { kind: 'other' };
  if (!otherNdc) return fromGtin(gtinOfNdc(ndc));
  return { kind: 'pack', pack: { gtin: null, ndc: null, lot: null, serial: null, expires: null } };
}

/** A pack is good through its last day, on the facility's calendar. */
export function isPackExpired({ expires }: Pick<PackCode, 'expires'>, now: Instant, zone: Zone): boolean {
  return expires !== null && expires < wallClock(now, zone).day;
}
