import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { description, version } from "../packageInfo.js";

/** Publishes `/api/openapi.json`, generated from the schemas of the routes registered after this. */
export const describeApi = async app => {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Alpine Tours", description, version },
      components: { securitySchemes: { member: { type: "http", scheme: "bearer" } } },
    },
    transform: route => {
      const { url, schema } = jsonSchemaTransform(route);
      const isForMembers = [route.route.onRequest].flat().includes(app.requireMember);
      return { url, schema: { ...schema, ...(isForMembers && { security: [{ member: [] }] }) } };
    },
  });
  app.get("/api/openapi.json", { schema: { hide: true } }, async () => app.swagger());
};
