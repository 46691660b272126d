import { registerHooks } from 'node:module';

/** Each removes one safeguard by appending `code` to a server module as it loads. No file is changed. */
export const mutations = {
  /** A resent upload is stored as a new record. */
  'upload-idempotency': {
    file: 'features/records/accept.ts',
    code: `
      const acceptOnce = acceptFact;
      acceptFact = async (ctx, fact) => {
        const stored = await ctx.db.selectFrom('records').select('id').where('id', '=', fact.id).execute();
        return acceptOnce(ctx, stored.length > 0 ? { ...fact, id: crypto.randomUUID() } : fact);
      };`,
  },
  /** A POST whose outcome is unknown is repeated without a search for it. */
  'relay-idempotency': {
    file: 'hospital/relay/find-posted.ts',
    code: 'findPosted = async () => undefined;',
  },
};
export type MutationName = keyof typeof mutations;

/** Call it before the server's modules are imported. */
export function registerMutation(name: MutationName): void {
  const { file, code } = mutations[name];
  registerHooks({
    load: (url, context, nextLoad) => {
      const loaded = nextLoad(url, context);
      return url.endsWith(`/apps/server/src/${file}`)
        ? { ...loaded, source: `${loaded.source}\n${code}` }
        : loaded;
    },
  });
}
