import type { Plan } from '@bedside/clinical/assignments';
import { createStore } from 'zustand/vanilla';
import { isRefusal } from '../../sync/transport';

type Save = (change: { plan: Plan; version: number }) => Promise<{ version: number }>;

interface DraftState {
  /** The user's latest change. */
  plan: Plan | null;
  isSaved: boolean;
  /** The version that the change builds on or, once it is saved, its own. */
  version: number;
  failure: unknown;
}

/** The user's change for as long as it is newer than what was last read from the server. */
export function changeToShow({ plan, isSaved, version }: DraftState, readVersion: number): Plan | null {
  return !isSaved || version > readVersion ? plan : null;
}

/** Shows each change at once, and sends them one after another, each on the version that the last one made. */
export class Draft {
  readonly state = createStore<DraftState>(() => ({ plan: null, isSaved: true, version: 0, failure: null }));
  #turn: Promise<unknown> = Promise.resolve();
  /** A refusal also voids the changes that were made on top of the refused one. */
  #refusals = 0;

  /** Resolves to whether the server took it. */
  change(plan: Plan, readVersion: number, save: Save): Promise<boolean> {
    const before = this.state.getState();
    const version = changeToShow(before, readVersion) ? before.version : readVersion;
    this.state.setState({ plan, version, isSaved: false, failure: null });
    const refusals = this.#refusals;
    const sent = this.#turn.then(() => refusals === this.#refusals && this.#send(plan, save));
    this.#turn = sent;
    return sent;
  }

  async #send(plan: Plan, save: Save): Promise<boolean> {
    try {
      const { version } = await save({ plan, version: this.state.getState().version });
      this.state.setState((latest) => ({ version, isSaved: latest.plan === plan, failure: null }));
      return true;
    } catch (failure) {
      if (isRefusal(failure)) this.#refusals++;
      this.state.setState({ failure, ...(isRefusal(failure) && { plan: null, isSaved: true }) });
      return false;
    }
  }
}
