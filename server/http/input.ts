import type { FastifyInstance } from "fastify";
import * as z from "zod";
import { check } from "@domain/schemas/check";
import { notFound, Refusal } from "@server/refusal";

const noFields = z.strictObject({});

/** JSON is the only body, and an empty one counts as none. */
function readJsonOnly(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser("error", "error");
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => (text === "" ? done(null, undefined) : parseJson(request, text, done))
  );
}

export function checkInput(api: FastifyInstance): void {
  readJsonOnly(api);

  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { value, problems } = check(schema, input);
    if (!problems) return { value };
    return {
      error: httpPart === "params" ? notFound() : new Refusal("invalid", { fields: problems }),
    };
  });

  api.addHook("preValidation", async ({ body, routeOptions }) => {
    if (body === undefined || routeOptions.schema?.body) return;
    const { problems } = check(noFields, body);
    if (problems) throw new Refusal("invalid", { fields: problems });
  });
}
