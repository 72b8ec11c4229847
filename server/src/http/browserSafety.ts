import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

/** Data is no page: it is never kept, and may load nothing. */
export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': `default-src ${NONE};frame-ancestors ${NONE}`,
};

// No current browser needs these, and every poll over mobile data would carry them.
const OBSOLETE_HEADERS = {
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
} as const;

export async function protectBrowsers(server: FastifyInstance, publicUrl: string): Promise<void> {
  await server.register(helmet, {
    ...OBSOLETE_HEADERS,
    frameguard: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // react-native-web and the font loader write their styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        // MapLibre starts its worker from a blob.
        workerSrc: [SELF, 'blob:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
  });
  await server.register(cors, {
    origin: (origin, allow) => allow(null, origin === publicUrl),
    credentials: true,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 3600,
  });
}
