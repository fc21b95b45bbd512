/** The ten content reads. */
import { CONTENT_KINDS, CONTENT_PATHS, RECORD_SCHEMAS } from '@lajur/core/schemas';
import type { ContentKind } from '@lajur/core/schemas';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { sendPreparedResponse } from './preparedResponse';
import type { ResponseCache } from './responseCache';

const SUMMARIES: Record<ContentKind, string> = {
  operators: 'Toll road operators',
  roads: 'Toll roads and their lines',
  gates: 'Gates and junctions',
  tariffs: 'Current and future tariffs',
  restAreas: 'Rest areas',
  callCentres: 'Call centre numbers',
  relatedApps: 'Related apps',
  liveItems: 'Road conditions, newest first',
  news: 'The latest articles, newest first',
  forecasts: 'Weather forecasts of one road, or of all roads',
};

export async function contentRoutes(scope: FastifyInstance, { cache }: { cache: ResponseCache }): Promise<void> {
  // Reads log nothing, so they need no logger of their own.
  scope.setChildLoggerFactory((logger) => logger);

  for (const kind of CONTENT_KINDS) {
    const schema = {
      summary: SUMMARIES[kind],
      ...(kind === 'forecasts' && { querystring: z.object({ roadId: z.string().optional() }) }),
      response: { 200: z.array(RECORD_SCHEMAS[kind]), 304: z.null().describe('`If-None-Match` holds the current ETag') },
    };
    scope.get<{ Querystring: { roadId?: string } }>(CONTENT_PATHS[kind], { schema }, (request, reply) => {
      const prepared = cache.getResponse(kind, request.query.roadId);
      reply.hijack();
      sendPreparedResponse(prepared, request.raw, reply.raw);
    });
  }
}
