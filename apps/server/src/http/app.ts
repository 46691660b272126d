import { SERVER_TIME_HEADER } from '@bedside/contract/problem';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { fastify, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Policy } from '../access/policy.ts';
import type { Services } from '../context.ts';
import { serveOAuth } from '../features/sign-in/oauth-routes.ts';
import { serveFeed } from '../feed/sockets.ts';
import { serveApi } from './api.ts';
import { answerErrors } from './errors.ts';
import { serveHealth } from './health.ts';
import { limitRequests, MAX_BODY_BYTES } from './limits.ts';
import { serveMetrics } from './metrics.ts';
import { serveWebApp } from './web-app.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Policy | 'public' | 'checks-its-own';
  }
}

export interface HttpSettings {
  /** The folder of the app's web build. Without it only the API is served. */
  webRoot?: string;
  /** Other origins from which the web app is served. */
  appOrigins?: string[];
  /** PEM. Without it the server speaks plain HTTP. */
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses of the proxy in front, whose forwarding headers are believed. */
  trustedProxies?: string[];
  /** What Prometheus must present. Without it no metrics are served. */
  metricsToken?: string;
}

function requireAccessPolicies(app: FastifyInstance): void {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (method !== 'OPTIONS' && !config?.access)
      throw new Error(`${String(method)} ${url} has no access policy`);
  });
}

async function setHeaders(app: FastifyInstance, services: Services, appOrigins: string[]): Promise<void> {
  // Fastify's helmet plugin would build these headers again for every request.
  const setSecurityHeaders = helmet({
    // The default, same-origin, cuts the sign-in popup off from the app that opened it.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        // The barcode decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: ["'self'", ...(services.sentryDsn ? [new URL(services.sentryDsn).origin] : [])],
        mediaSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  app.addHook('onRequest', ({ raw: request }, { raw: response }, done) =>
    setSecurityHeaders(request, response, () => done()),
  );
  if (appOrigins.length > 0) {
    await app.register(cors, { origin: appOrigins, exposedHeaders: [SERVER_TIME_HEADER], maxAge: 600 });
  }
  app.addHook('onSend', (_, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, services.clock.now());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done(null, payload);
  });
}

async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bedside facility server', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/api/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
}

export async function createHttpApp(services: Services, settings: HttpSettings): Promise<FastifyInstance> {
  const { webRoot, appOrigins = [], tls = null, trustedProxies = false, metricsToken } = settings;
  // Fastify gets no logger: its own lines quote URLs and error messages.
  const app: FastifyInstance = fastify({
    https: tls,
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
  });
  app.decorateRequest('caller', null);
  requireAccessPolicies(app);
  answerErrors(app, services);
  await setHeaders(app, services, appOrigins);
  await limitRequests(app);
  await serveOpenApi(app);
  serveHealth(app, services);
  if (metricsToken) serveMetrics(app, services, metricsToken);
  await serveFeed(app, services);
  await app.register((scope) => serveOAuth(scope, services, appOrigins));
  serveApi(app, services);
  if (webRoot) await serveWebApp(app, webRoot);
  return app;
}
