import { registerHooks } from 'node:module';

const APP_DIRECTORY = '/apps/mobile/src/';

// The app's relative imports have no extension, which Metro resolves and Node does not.
registerHooks({
  resolve: (specifier, context, nextResolve) => {
    const isAppImport = context.parentURL?.includes(APP_DIRECTORY) && specifier.startsWith('.');
    const resolved = nextResolve(isAppImport ? `${specifier}.ts` : specifier, context);
    return resolved.url.includes(APP_DIRECTORY) ? { ...resolved, format: 'module-typescript' } : resolved;
  },
});
