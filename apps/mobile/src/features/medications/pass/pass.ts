import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import {
  type Attempt,
  checkFreshness,
  checkPass,
  type DoseCheck,
  type Finding,
  type Situation,
} from '@bedside/clinical/medications';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

/** One dose on the pass. */
export interface Line extends Attempt {
  typedDose?: string;
  /** Its last scan left nothing to do or to read. */
  isRoutine?: boolean;
  /** Another pack has been scanned since it was touched, so its fields can be put away. */
  isLeft?: boolean;
  /** Undefined while the server is being asked. */
  claim?: 'answered' | 'unanswered';
}

export interface CheckedLine extends DoseCheck {
  attempt: Line;
}

interface PassState {
  /** The one scanned last comes first and routine ones last, so that what needs a look is in view. */
  lines: Line[];
  /** Why the last scan was stopped, until another is accepted. */
  stopped: Finding | null;
  stage: 'scanning' | 'confirming' | 'charted';
}

/** Returns `lines` with `line` first, in place of any earlier version of it. */
export function prependLine(lines: Line[], line: Line): Line[] {
  const others = lines
    .filter(({ id }) => id !== line.id)
    .map((other) => ({ ...other, isLeft: true }))
    .sort((a, b) => Number(a.isRoutine ?? false) - Number(b.isRoutine ?? false));
  return [{ ...line, isLeft: false }, ...others];
}

/** The doses gathered at one bedside. Scans can come faster than renders, so this lives outside React. */
export class Pass {
  readonly state = createStore<PassState>(() => ({ lines: [], stopped: null, stage: 'scanning' }));

  get lines(): Line[] {
    return this.state.getState().lines;
  }

  put(line: Line): void {
    this.setLines(prependLine(this.lines, line));
  }

  setLines(lines: Line[]): void {
    this.state.setState({ lines, stopped: null });
  }

  change(id: Id, changes: Partial<Line>): void {
    const isChanged = (line: Line): boolean =>
      line.id === id && Object.entries(changes).some(([name, value]) => line[name as keyof Line] !== value);
    if (!this.lines.some(isChanged)) return;
    this.state.setState({
      lines: this.lines.map((line) => (line.id === id ? { ...line, ...changes } : line)),
    });
  }

  remove(id: Id): void {
    this.state.setState({ lines: this.lines.filter((line) => line.id !== id) });
  }

  /** Resolves once no scanned dose is waiting for the answer to its claim. */
  claimsSettled(): Promise<void> {
    return new Promise((resolve) => {
      const look = (): void => {
        if (this.lines.some((line) => isScanned(line) && !line.claim)) return;
        stopLooking();
        resolve();
      };
      const stopLooking = this.state.subscribe(look);
      look();
    });
  }
}

export function isScanned({ packs }: Line): boolean {
  return packs.length > 0;
}

/** What stands against every dose alike. */
export function checkBedside({ chart, now }: Situation, band: Scan | null, isVerified: boolean): Finding[] {
  return [...checkFreshness(chart, { now, isVerified }), ...(band ? [] : [{ code: 'no-band' } as const])];
}

/** `lines` and the result are in display order, which is the reverse of charting order. */
export function checkLines(lines: Line[], situation: Situation): CheckedLine[] {
  return checkPass([...lines].reverse(), situation).reverse();
}

const checksCache = new WeakMap<Line[], { inputs: unknown[]; checks: CheckedLine[] }>();

/** Lets a scan and the render that follows it in the same second share one check. Confirm calls `checkLines`. */
export function getCachedChecks(lines: Line[], situation: Situation): CheckedLine[] {
  const { now, ...rest } = situation;
  const inputs = [Math.floor(Date.parse(now) / 1000), ...Object.values(rest)];
  const cached = checksCache.get(lines);
  if (cached && shallow(cached.inputs, inputs)) return cached.checks;
  const checks = checkLines(lines, situation);
  checksCache.set(lines, { inputs, checks });
  return checks;
}
