/** A read response whose headers and encoded bodies are built once per publish, not per request. */
import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { REVISION_HEADER } from '@lajur/core/schemas';
import Negotiator from 'negotiator';
import { splitIntoBatches } from '../../lib/batches';
import { PUBLIC_API_HEADERS } from '../headers';

/** Phones always revalidate. A CDN may cache for 15 seconds, which also bounds how long revisions can be mixed. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=15';
/** Higher qualities take seconds on the tariffs, and a publish must be served within one. */
const BROTLI_PARAMETERS = {
  [zlib.constants.BROTLI_PARAM_QUALITY]: 5,
  [zlib.constants.BROTLI_PARAM_LGWIN]: 18,
};
const ENCODINGS_BY_PREFERENCE = ['br', 'gzip'] as const;

const compressGzip = promisify(zlib.gzip);
const compressBrotli = promisify(zlib.brotliCompress);

type Encoding = (typeof ENCODINGS_BY_PREFERENCE)[number] | 'identity';
type Headers = Record<string, string>;

/** Phones send only a few distinct `Accept-Encoding` values, so each is parsed once. */
const encodingsByHeader = new Map<unknown, Encoding>();
const MAX_CACHED_HEADER_COUNT = 100;

export interface PreparedResponse {
  /** The ETag without its weak prefix. One tag covers all encodings, as a CDN may recompress. */
  opaqueTag: string;
  notModifiedHeaders: Headers;
  variants: Record<Encoding, { headers: Headers; body: Buffer }>;
}

export async function serializeRecords(records: readonly object[]): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for (const batch of splitIntoBatches(records)) {
    const separator = chunks.length > 0 ? ',' : '';
    chunks.push(Buffer.from(separator + JSON.stringify(batch).slice(1, -1)));
    await setImmediate();
  }
  return Buffer.concat([Buffer.from('['), ...chunks, Buffer.from(']')]);
}

export function hashBodies(bodies: Iterable<Buffer>): string {
  const hash = createHash('sha256');
  for (const body of bodies) hash.update(body);
  return hash.digest('hex').slice(0, 20);
}

/**
 * A given `revision` is also the ETag. Otherwise a cache that does not update its stored headers from a 304
 * would keep an old revision on an unchanged body, and phones would never get a consistent set.
 */
export async function prepareResponse(json: Buffer, revision?: string): Promise<PreparedResponse> {
  const opaqueTag = `"${revision ?? hashBodies([json])}"`;
  const notModifiedHeaders = {
    ...PUBLIC_API_HEADERS,
    ...(revision && { [REVISION_HEADER]: revision }),
    etag: `W/${opaqueTag}`,
    'cache-control': CACHE_CONTROL,
    vary: 'accept-encoding',
  };

  function createVariant(encoding: Encoding, body: Buffer): { headers: Headers; body: Buffer } {
    const headers = {
      ...notModifiedHeaders,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
    };
    return { headers, body };
  }

  const [gzipBody, brotliBody] = await Promise.all([
    compressGzip(json),
    compressBrotli(json, { params: BROTLI_PARAMETERS }),
  ]);
  const variants = {
    identity: createVariant('identity', json),
    gzip: createVariant('gzip', gzipBody),
    br: createVariant('br', brotliBody),
  };
  return { opaqueTag, notModifiedHeaders, variants };
}

function selectEncoding(request: IncomingMessage): Encoding {
  const header = request.headers['accept-encoding'];
  let encoding = encodingsByHeader.get(header);
  if (!encoding) {
    const accepted = new Negotiator(request).encodings();
    encoding = ENCODINGS_BY_PREFERENCE.find((candidate) => accepted.includes(candidate)) ?? 'identity';
    if (encodingsByHeader.size >= MAX_CACHED_HEADER_COUNT) encodingsByHeader.clear();
    encodingsByHeader.set(header, encoding);
  }
  return encoding;
}

export function sendPreparedResponse(
  prepared: PreparedResponse,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  if (request.headers['if-none-match']?.includes(prepared.opaqueTag)) {
    response.writeHead(304, prepared.notModifiedHeaders).end();
    return;
  }
  const { headers, body } = prepared.variants[selectEncoding(request)];
  response.writeHead(200, headers).end(body);
}
