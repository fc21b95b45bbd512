/** The routes of the ten reads. They serve what `httpServer.ts` does not: HEAD, and other query strings. */
import { CONTENT_KINDS, CONTENT_PATHS, RECORD_SCHEMAS } from '@lajur/core/schemas';
import type { ContentKind } from '@lajur/core/schemas';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { prepareResponse, sendPreparedResponse } from './preparedResponse';
import { getRoadForecastUrl } from './responseCache';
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

export async function contentRoutes(
  scope: FastifyInstance,
  { cache }: { cache: ResponseCache },
): Promise<void> {
  const emptyResponse = await prepareResponse(Buffer.from('[]'));

  for (const kind of CONTENT_KINDS) {
    const schema = {
      summary: SUMMARIES[kind],
      ...(kind === 'forecasts' && { querystring: z.object({ roadId: z.string().optional() }) }),
      response: {
        200: z.array(RECORD_SCHEMAS[kind]),
        304: z.null().describe('`If-None-Match` holds the current ETag'),
      },
    };
    scope.get<{ Querystring: { roadId?: string } }>(CONTENT_PATHS[kind], { schema }, (request, reply) => {
      const { roadId } = request.query;
      const url = kind === 'forecasts' && roadId ? getRoadForecastUrl(roadId) : CONTENT_PATHS[kind];
      reply.hijack();
      sendPreparedResponse(cache.findResponse(url) ?? emptyResponse, request.raw, reply.raw);
    });
  }
}
