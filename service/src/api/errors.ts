/** Turns every failure into the one error body: a code, a message and the invalid fields. */
import type { ErrorBody } from '@lajur/core/complaints';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { UNCACHED_HEADERS } from './headers';

const ERRORS = {
  malformed_request: [400, 'The request could not be parsed.'],
  not_found: [404, 'There is nothing at this address.'],
  withdrawn: [410, 'This complaint was withdrawn.'],
  too_large: [413, 'The request is over a size limit.'],
  unsupported_media_type: [415, 'The body must be application/json or multipart/form-data.'],
  invalid_fields: [422, 'Some fields are invalid.'],
  complaints_disabled: [422, "This road's operator takes complaints only through its call centre."],
  rate_limited: [429, 'Too many requests from this address.'],
  internal_error: [500, 'The service failed to handle the request.'],
  unavailable: [503, 'The service cannot handle complaints right now. Try again later.'],
} as const;

type ErrorCode = keyof typeof ERRORS;

export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    readonly fields: ErrorBody['fields'] = {},
    options: { message?: string; cause?: unknown } = {},
  ) {
    const [statusCode, defaultMessage] = ERRORS[code];
    super(options.message ?? defaultMessage, { cause: options.cause });
    this.statusCode = statusCode;
  }
}

function toFieldErrors(validation: NonNullable<FastifyError['validation']>): ErrorBody['fields'] {
  return Object.fromEntries(
    validation.map(({ instancePath, message = '' }) => [
      instancePath.split('/')[1] || 'complaint',
      // The complaint schema's own messages are codes; Zod's defaults are sentences.
      /^[a-z_]+$/.test(message) ? message : 'invalid',
    ]),
  );
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('invalid_fields', toFieldErrors(error.validation));
  if (error.statusCode === 413) return new ApiError('too_large');
  if (error.statusCode === 415) return new ApiError('unsupported_media_type');
  if (error.statusCode === 429) return new ApiError('rate_limited');
  if (error.statusCode && error.statusCode < 500) return new ApiError('malformed_request');
  return new ApiError('internal_error', {}, { cause: error });
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, fields, cause } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: cause, code }, 'Request failed');

  // The unread body is discarded on an open connection. Closing it would reset a client that is
  // still uploading, which then sees a network failure and not this response.
  reply.removeHeader('connection');
  request.raw.unpipe().resume();
  reply
    .code(statusCode)
    .headers(UNCACHED_HEADERS)
    .send({ code, message, fields } satisfies ErrorBody);
}
