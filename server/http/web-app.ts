import { relative, resolve } from "node:path";
import serveFiles from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { notFound } from "@server/refusal";
import { refuse } from "./errors";

const NAMED_BY_CONTENT = /^(_expo[\\/]static|assets)[\\/]/;

function asksForPage({ method, headers }: FastifyRequest): boolean {
  return ["GET", "HEAD"].includes(method) && (headers.accept ?? "").includes("text/html");
}

/** The app routes its own pages, so each address that a browser opens gets the same one. */
export async function serveWebApp(app: FastifyInstance, webRoot?: string): Promise<void> {
  if (webRoot) {
    await app.register(serveFiles, {
      root: resolve(webRoot),
      preCompressed: true,
      suppressWarning: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const isImmutable = NAMED_BY_CONTENT.test(relative(webRoot, file));
        reply.header(
          "cache-control",
          isImmutable ? "public, max-age=31536000, immutable" : "no-cache"
        );
      },
    });
  }
  // A reply that is returned gets awaited, which takes a file's listeners past Node's warning limit.
  app.setNotFoundHandler((request, reply) => {
    if (webRoot && asksForPage(request)) reply.sendFile("index.html");
    else refuse(reply, notFound());
  });
}
