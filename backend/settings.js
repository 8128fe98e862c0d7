import { existsSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const commaList = z.string().transform(text => text.split(",").map(item => item.trim()));

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default("127.0.0.1"),
  ALPINE_DATA_DIR: z.string().default("data"),
  TRUSTED_PROXIES: commaList.default([]),
  ALLOWED_ORIGINS: commaList.default([]),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("warn"),
});

/** Adds the working folder's `.env` to the environment; variables that are already set win. */
export const loadEnvFile = () => {
  if (existsSync(".env")) process.loadEnvFile();
};

/** The server's settings. An empty variable counts as unset. */
export const readSettings = (environment = process.env) => {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) {
    const [
      {
        path: [name],
        message,
      },
    ] = error.issues;
    throw new Error(`The setting ${name}=${given[name]} is not valid. ${message}`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.ALPINE_DATA_DIR),
    trustedProxies: data.TRUSTED_PROXIES,
    allowedOrigins: data.ALLOWED_ORIGINS,
    logLevel: data.LOG_LEVEL,
  };
};
