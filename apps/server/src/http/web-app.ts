import { oauth } from '@bedside/contract/sign-in';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's web build. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(serveStatic, { root, serve: false });
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;
  app.get<{ Params: { '*': string } }>('/*', options, ({ params: { '*': file } }, reply) => {
    if (file === '' || file === oauth.redirectPath) return reply.sendFile('index.html');
    // Expo names what it bundles by its content.
    const isBundled = /^(_expo|assets)\//.test(file);
    return reply.sendFile(file, isBundled ? { immutable: true, maxAge: '1y' } : {});
  });
}
