/** The service's settings, read from environment variables and checked at start. */
import { z } from 'zod';

const databaseSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'is required, for example postgres://user:password@host:5432/lajur' })
    .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://' }),
});

function createCountSchema(defaultCount: number): z.ZodType<number> {
  return z.coerce.number({ error: 'must be a positive integer' }).int().min(1).max(1e9).default(defaultCount);
}

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses or CIDR ranges',
});

const environmentSchema = databaseSchema
  .extend({
    NODE_ENV: z.string().optional(),
    PORT: z.coerce
      .number({ error: 'must be an integer from 0 to 65535' })
      .int()
      .min(0)
      .max(65_535)
      .default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be the address that staff open, for example https://lajur.example',
      })
      .transform((url) => new URL(url).origin),
    AUTH_SECRET: z
      .string({ error: 'must be at least 32 random characters: openssl rand -base64 32' })
      .min(32),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddressSchema))
      .default([]),
    COMPLAINT_WRITES_PER_MINUTE: createCountSchema(300),
    COMPLAINT_READS_PER_MINUTE: createCountSchema(3000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], {
        error: 'must be debug, info, warn, error or silent',
      })
      .default('info'),
  })
  .refine((variables) => !variables.TLS_CERT_FILE === !variables.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'and TLS_KEY_FILE must be set together',
  });

type Environment = Record<string, string | undefined>;

export interface ServiceConfig {
  databaseUrl: string;
  port: number;
  host: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  authSecret: string;
  /** True only for `NODE_ENV=development`, in which the back office is compiled on demand. */
  isDevelopment: boolean;
  tls: { certFile: string; keyFile: string } | null;
  /** Peers whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  complaintWritesPerMinute: number;
  complaintReadsPerMinute: number;
  logLevel: string;
}

function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(nonEmptyVariables);
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('\n'));
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

/** Throws an error with one line for each missing or invalid variable. It never includes a value. */
export function readConfig(environment: Environment): ServiceConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL,
    authSecret: variables.AUTH_SECRET,
    isDevelopment: variables.NODE_ENV === 'development',
    tls: certFile && keyFile ? { certFile, keyFile } : null,
    trustedProxies: variables.TRUSTED_PROXIES,
    complaintWritesPerMinute: variables.COMPLAINT_WRITES_PER_MINUTE,
    complaintReadsPerMinute: variables.COMPLAINT_READS_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}
