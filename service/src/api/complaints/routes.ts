/** POST, GET and DELETE of a complaint. */
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import {
  complaintProgressSchema,
  complaintReceiptSchema,
  complaintSubmissionSchema,
  errorBodySchema,
} from '@lajur/core/complaints';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { ServiceConfig } from '../../config';
import { findComplaintProgress, storeComplaint, withdrawComplaint } from '../../lib/db/complaints';
import { ApiError } from '../errors';
import { addMultipartBody } from '../openApi';
import { mapOutageTo503 } from './availability';
import { sanitizePhotos } from './photos';
import { getRateLimitOptions } from './rateLimit';
import { MAX_JSON_BYTES, MULTIPART_LIMITS, readUpload } from './upload';

const paramsSchema = z.object({ id: z.string() });

/** Makes a multipart request's `complaint` field its body, so that one schema validates both media types. */
async function unpackMultipart(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (!request.isMultipart()) return;
  const { complaint, photos } = await readUpload(request, reply);
  request.body = complaint;
  request.setDecorator('photos', photos);
}

function parseComplaintId(id: string): string {
  if (!z.uuid().safeParse(id).success) throw new ApiError('not_found');
  return id;
}

export async function complaintRoutes(
  instance: FastifyInstance,
  { pool, config }: { pool: Pool; config: ServiceConfig },
): Promise<void> {
  const scope = instance.withTypeProvider<ZodTypeProvider>();
  await scope.register(rateLimit, getRateLimitOptions(pool, config));
  await scope.register(multipart, { limits: MULTIPART_LIMITS });
  scope.removeContentTypeParser('text/plain');
  scope.decorateRequest('photos', null);

  scope.addHook('onResponse', async (request, reply) => {
    // The route pattern is logged and not the URL, which holds the remoteId.
    const { method, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });

  scope.post(
    '/complaints',
    {
      bodyLimit: MAX_JSON_BYTES,
      preValidation: unpackMultipart,
      config: { swaggerTransform: addMultipartBody },
      schema: {
        summary:
          'Send a complaint. A repeat of its `localId` returns 200, and a higher `revision` amends it.',
        body: complaintSubmissionSchema,
        response: { 200: complaintReceiptSchema, 201: complaintReceiptSchema, default: errorBodySchema },
      },
    },
    async (request, reply) => {
      const photos = await sanitizePhotos(request.getDecorator<Buffer[] | null>('photos') ?? []);
      const result = await mapOutageTo503(storeComplaint(pool, request.body, photos));
      switch (result.outcome) {
        case 'unknown_road':
          throw new ApiError('invalid_fields', { roadId: 'unknown_road' });
        case 'complaints_disabled':
          throw new ApiError('complaints_disabled', { roadId: 'complaints_disabled' });
        case 'withdrawn':
          throw new ApiError('withdrawn');
        default:
          return reply.code(result.outcome === 'created' ? 201 : 200).send(result.receipt);
      }
    },
  );

  scope.get(
    '/complaints/:id',
    {
      schema: {
        summary: "Read a complaint's status, history and reply by its `remoteId`.",
        params: paramsSchema,
        response: { 200: complaintProgressSchema, default: errorBodySchema },
      },
    },
    async (request) => {
      const progress = await mapOutageTo503(findComplaintProgress(pool, parseComplaintId(request.params.id)));
      if (!progress) throw new ApiError('not_found');
      return progress;
    },
  );

  scope.delete(
    '/complaints/:id',
    {
      schema: {
        summary: 'Withdraw and erase a complaint by its `remoteId` or `localId`.',
        params: paramsSchema,
        response: { 204: z.null().describe('No complaint has this id any more'), default: errorBodySchema },
      },
    },
    async (request, reply) => {
      await mapOutageTo503(withdrawComplaint(pool, parseComplaintId(request.params.id)));
      return reply.code(204).send(null);
    },
  );
}
