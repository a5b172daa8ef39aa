import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import { LRUCache } from "lru-cache";

const PLAIN_HOST = /^[\w.-]+(:\d+)?$/;

// Older Safari does not count a WebSocket to the page's own host as 'self'.
function ownSockets(host: string): string[] {
  return PLAIN_HOST.test(host) ? [`ws://${host}`, `wss://${host}`] : [];
}

function helmetFor(host: string): ReturnType<typeof helmet> {
  return helmet({
    contentSecurityPolicy: {
      // The defaults upgrade requests to HTTPS, which breaks a venue's plain-HTTP network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:"],
        connectSrc: ["'self'", ...ownSockets(host)],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
}

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  // Fastify's own plugin for Helmet would work these headers out again for each request.
  const helmets = new LRUCache<string, ReturnType<typeof helmet>>({
    max: 20,
    memoMethod: helmetFor,
  });
  app.addHook("onRequest", (request, reply, done) =>
    helmets.memo(request.headers.host ?? "")(request.raw, reply.raw, (error) =>
      done(error as Error | undefined)
    )
  );

  // Any origin may ask: there are no cookies, so a foreign page has no token to send.
  await app.register(cors, {
    origin: "*",
    methods: ["GET", "POST", "PATCH", "DELETE"],
    exposedHeaders: ["retry-after"],
    maxAge: 7200,
    strictPreflight: false,
  });
}
