import { addMinutes, type Instant } from '@bedside/clinical/time';
import { type Endpoint, type InputOf, type OutputOf, toHttpRequest } from '@bedside/contract/endpoint';
import {
  oauth,
  type Setup,
  type TokenResponse,
  tokenResponseSchema,
  uploadSignOut,
} from '@bedside/contract/sign-in';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ServerClock } from './server-clock';
import { isProblem, isRefusal, type Transport } from './transport';
import type { Vault } from './vault';

const PENDING_SIGN_OUTS = 'pending-sign-outs';

export interface SignIn {
  tokens: TokenResponse;
  refreshAt: Instant;
}

/** A sign-out that the server has not acknowledged. Its token can read nothing. */
interface PendingSignOut {
  serverUrl: string;
  uploadGrant: string;
}

interface SessionState {
  setup: Setup;
  signIn: SignIn | null;
}

interface SessionDeps {
  vault: Vault;
  transport: Transport;
  clock: ServerClock;
}

export class SignedOut extends Error {}

/** Who is signed in on this phone, and the calls made in their name. */
export class Session {
  readonly state: StoreApi<SessionState>;
  readonly #deps: SessionDeps;
  #refreshing: Promise<string> | undefined;
  #pendingSignOuts: PendingSignOut[] = [];
  #sendingSignOuts: Promise<void> | undefined;

  static async restore(deps: SessionDeps, defaultSetup: Setup): Promise<Session> {
    const setup = (await deps.vault.get<Setup>('setup')) ?? defaultSetup;
    const session = new Session(deps, { setup, signIn: (await deps.vault.get<SignIn>('sign-in')) ?? null });
    session.#pendingSignOuts = (await deps.vault.get<PendingSignOut[]>(PENDING_SIGN_OUTS)) ?? [];
    await session.endIfExpired();
    return session;
  }

  constructor(deps: SessionDeps, state: SessionState) {
    this.#deps = deps;
    this.state = createStore(() => state);
  }

  async saveSetup(setup: Setup): Promise<void> {
    await this.#deps.vault.write({ setup });
    this.state.setState({ setup });
  }

  async start(grant: { code: string; code_verifier: string; redirect_uri: string }): Promise<void> {
    const signIn = await this.#requestTokens({ grant_type: 'authorization_code', ...grant });
    // From the lock screen, this takes the place of a sign-in that still stands.
    this.#queueSignOut();
    await this.#keep(signIn);
  }

  /** Works offline too: the phone erases its tokens now, and tells the server when it can. */
  async signOut(): Promise<void> {
    this.#queueSignOut();
    await this.#keep(null);
  }

  /** Never rejects. A sign-out that could not be sent stays for the next call. */
  sendPendingSignOuts(): Promise<void> {
    // A failed request to a previous server would mark the current one as offline.
    const { serverUrl } = this.state.getState().setup;
    this.#sendingSignOuts ??= Promise.all(
      this.#pendingSignOuts
        .filter((pending) => pending.serverUrl === serverUrl)
        .map((pending) => this.#sendSignOut(pending)),
    ).then(() => (this.#sendingSignOuts = undefined));
    return this.#sendingSignOuts;
  }

  async endIfExpired(): Promise<void> {
    const { signIn } = this.state.getState();
    if (signIn && signIn.tokens.session_expires_at <= this.#deps.clock.now()) await this.#keep(null);
  }

  async accessToken(): Promise<string> {
    const { signIn } = this.state.getState();
    return signIn && this.#deps.clock.now() < signIn.refreshAt ? signIn.tokens.access_token : this.refresh();
  }

  /** Gives a new access token, or ends the sign-in if the server will not. */
  refresh(): Promise<string> {
    this.#refreshing ??= this.#rotate().finally(() => (this.#refreshing = undefined));
    return this.#refreshing;
  }

  readonly call = async <E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<OutputOf<E>> => {
    const userId = this.#userId();
    try {
      return await this.#send(endpoint, input, await this.accessToken());
    } catch (error) {
      // A call must never be repeated in the name of whoever signed in next.
      if (!isProblem(error, 'signed-out') || userId !== this.#userId()) throw error;
      return this.#send(endpoint, input, await this.refresh());
    }
  };

  #queueSignOut(): void {
    const { signIn, setup } = this.state.getState();
    if (!signIn) return;
    const pending = { serverUrl: setup.serverUrl, uploadGrant: signIn.tokens.upload_grant };
    void this.#savePendingSignOuts([...this.#pendingSignOuts, pending]);
    void this.sendPendingSignOuts();
  }

  async #sendSignOut(pending: PendingSignOut): Promise<void> {
    const { serverUrl, uploadGrant: token } = pending;
    try {
      await this.#deps.transport.send({ ...toHttpRequest(uploadSignOut, {}), serverUrl, token });
    } catch (error) {
      // A refusal means that the session has already ended.
      if (!isRefusal(error)) return;
    }
    await this.#savePendingSignOuts(this.#pendingSignOuts.filter((other) => other !== pending));
  }

  async #savePendingSignOuts(pendingSignOuts: PendingSignOut[]): Promise<void> {
    this.#pendingSignOuts = pendingSignOuts;
    // Full storage must not block a sign-out. It is then retried from memory.
    await this.#deps.vault.write({ [PENDING_SIGN_OUTS]: pendingSignOuts }).catch(() => undefined);
  }

  #userId(): string | undefined {
    return this.state.getState().signIn?.tokens.user.id;
  }

  /** Replies are not parsed, so an old phone tolerates the fields and values of a newer server. */
  async #send<E extends Endpoint>(endpoint: E, input: InputOf<E>, token?: string): Promise<OutputOf<E>> {
    const { serverUrl } = this.state.getState().setup;
    return (await this.#deps.transport.send({
      ...toHttpRequest(endpoint, input),
      serverUrl,
      token,
    })) as OutputOf<E>;
  }

  async #rotate(): Promise<string> {
    const { signIn } = this.state.getState();
    if (!signIn) throw new SignedOut();
    const grant = { grant_type: 'refresh_token', refresh_token: signIn.tokens.refresh_token };
    const rotated = await this.#requestTokens(grant).catch((error: unknown) => {
      if (isRefusal(error)) return null;
      throw error;
    });
    // A late reply must not bring back someone who has signed out meanwhile.
    if (this.state.getState().signIn !== signIn) throw new SignedOut();
    await this.#keep(rotated);
    if (!rotated) throw new SignedOut();
    return rotated.tokens.access_token;
  }

  async #requestTokens(grant: Record<string, string>): Promise<SignIn> {
    const reply = await this.#deps.transport.send({
      serverUrl: this.state.getState().setup.serverUrl,
      method: 'POST',
      url: oauth.tokenPath,
      contentType: 'application/x-www-form-urlencoded',
      body: new URLSearchParams({ client_id: oauth.clientId, ...grant }).toString(),
    });
    const tokens = tokenResponseSchema.parse(reply);
    return { tokens, refreshAt: addMinutes(this.#deps.clock.now(), tokens.expires_in / 60 - 1) };
  }

  async #keep(signIn: SignIn | null): Promise<void> {
    this.state.setState({ signIn });
    const { vault } = this.#deps;
    // With storage full, the old tokens must not stay: after a restart the server would take them for stolen.
    await vault.write({ 'sign-in': signIn ?? undefined }).catch(() => vault.write({ 'sign-in': undefined }));
  }
}
