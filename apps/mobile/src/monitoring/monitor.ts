import type { Trace } from '../sync/transport';
import type { Reporter } from './sentry';

/** Reports crashes and traces once the server has said where to. Until then, or if it never does, it drops them. */
export class Monitor {
  #reporter: Reporter | undefined;
  #dsn: string | undefined;

  async connect(dsn: string): Promise<void> {
    if (dsn === this.#dsn) return;
    this.#dsn = dsn;
    // Loaded on demand, so that a facility without Sentry never runs it.
    const { startSentry } = await import('./sentry');
    this.#reporter = startSentry(dsn);
  }

  report(error: unknown): void {
    this.#reporter?.report(error);
  }

  readonly trace: Trace = ({ method, route }) =>
    route ? this.#reporter?.startTrace(`${method} ${route}`) : undefined;
}
