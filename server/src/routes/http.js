import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { LogController } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { LIMITS } from "#core/limits";
import { notFound } from "#core/refusal";
import { id } from "#core/schemas/common";
import { storableDeep } from "#core/text";
import { importFolder } from "../platform/modules.js";
import { readAccessToken, requireMember, requireUser } from "../services/access.js";
import { answerError } from "./errors.js";
import { OPENAPI } from "./openapi.js";

const SECURITY_HEADERS = {
  // HTTPS is the proxy's job, and a plain-HTTP trial must work.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    directives: {
      // The server's address can be changed at sign-in.
      connectSrc: ["'self'", "http:", "https:", "ws:", "wss:", "blob:", "data:"],
      imgSrc: ["'self'", "blob:", "data:"],
      mediaSrc: ["'self'", "blob:"],
      upgradeInsecureRequests: null,
    },
  },
};

const bearerToken = (request) => request.headers.authorization?.replace(/^Bearer /i, "");

/** Registers each file of a folder as its own plugin, behind the folder's guard. */
const routesIn = (app, folder, guard) => async (scope) => {
  if (guard) {
    scope.addHook("onRequest", guard);
    scope.addHook("onRoute", (route) => {
      route.schema = { security: [{ accessToken: [] }], ...route.schema };
    });
  }
  for (const module of await importFolder(new URL(`./${folder}/`, import.meta.url))) {
    await scope.register(async (http) => module.default(http, app));
  }
};

/** A route's folder decides who may call it; `config: { role: "admin" }` narrows that further. */
const apiRoutes = (app) => async (api) => {
  // Callers prove themselves with a header, never a cookie, so any origin may ask.
  await api.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["x-server-time"],
    maxAge: 7200,
  });
  // One byte over, so that a file of exactly the limit is not marked as cut.
  await api.register(multipart, { limits: { files: 1, fileSize: LIMITS.uploadBytes + 1 } });
  api.addHook("preValidation", async (request, reply) => {
    request.query = storableDeep(request.query);
    if (request.method !== "GET") request.body = storableDeep(request.body ?? {});
    reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff");
  });
  api.addHook(
    "onSend",
    async (request, reply) => void reply.header("x-server-time", app.clock.now()),
  );

  await api.register(routesIn(app, "open"));
  await api.register(
    routesIn(app, "account", async (request) => {
      request.user = await requireUser(app, bearerToken(request));
    }),
  );
  await api.register(
    routesIn(app, "business", async (request) => {
      const caller = await readAccessToken(app, bearerToken(request));
      const { data: businessId } = id.safeParse(request.params.businessId);
      if (!businessId) throw notFound("business");
      request.member = await requireMember(
        app,
        caller,
        businessId,
        request.routeOptions.config.role,
      );
    }),
    { prefix: "/businesses/:businessId" },
  );
};

/** Only what a browser may show as a page needs all the security headers. */
const pageRoutes = (app) => async (pages) => {
  await pages.register(helmet, SECURITY_HEADERS);
  await pages.register(routesIn(app, "public"));
};

export const createHttpServer = async (app) => {
  const http = Fastify({
    loggerInstance: app.log.child({}, { level: app.log.level === "silent" ? "silent" : "warn" }),
    // Addresses hold search words and one-use tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: app.config.trustProxy,
    frameworkErrors: answerError,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(async () => {
    throw notFound("address");
  });
  http.decorateRequest("user", null).decorateRequest("member", null);

  await http.register(rateLimit, { global: false });
  await http.register(swagger, OPENAPI);
  await http.register(pageRoutes(app));
  await http.register(apiRoutes(app), { prefix: "/api/v1" });
  return http;
};
