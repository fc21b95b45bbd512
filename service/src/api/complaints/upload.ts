/** Reads a multipart complaint within the size limits. */
import { finished } from 'node:stream';
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';

const { maxPhotoBytes, maxPhotoCount } = COMPLAINT_LIMITS;

export const MAX_JSON_BYTES = 32 * 1024;
const MAX_PART_HEADER_BYTES = 32 * 1024;
const MAX_UPLOAD_BYTES = maxPhotoCount * maxPhotoBytes + MAX_JSON_BYTES + MAX_PART_HEADER_BYTES;
/** The most that all uploads in progress may hold in this process's memory. */
const MAX_BUFFERED_BYTES = 128 * 1024 * 1024;

export const MULTIPART_LIMITS = {
  files: maxPhotoCount,
  fileSize: maxPhotoBytes,
  fields: 1,
  fieldSize: MAX_JSON_BYTES,
};

interface Upload {
  complaint: unknown;
  photos: Buffer[];
}

let bufferedByteCount = 0;

function createPhotoLimitError(code: 'too_many' | 'too_large'): ApiError {
  const message = `A complaint takes at most ${maxPhotoCount} photos of ${maxPhotoBytes} bytes each.`;
  return new ApiError('too_large', { photos: code }, { message });
}

/** Counts the body's bytes as they arrive, as a chunked body declares no length. It never resolves. */
function rejectOnOverflow(request: FastifyRequest, reply: FastifyReply): Promise<never> {
  return new Promise((_resolve, reject) => {
    let byteCount = 0;
    function countChunk(chunk: Buffer): void {
      byteCount += chunk.length;
      bufferedByteCount += chunk.length;
      if (byteCount > MAX_UPLOAD_BYTES) reject(createPhotoLimitError('too_large'));
      else if (bufferedByteCount > MAX_BUFFERED_BYTES) reject(new ApiError('unavailable'));
    }
    request.raw.on('data', countChunk);
    finished(reply.raw, () => {
      request.raw.off('data', countChunk);
      bufferedByteCount -= byteCount;
    });
  });
}

async function readParts(request: FastifyRequest): Promise<Upload> {
  const upload: Upload = { complaint: null, photos: [] };
  for await (const part of request.parts()) {
    if (part.type === 'file' && part.fieldname === 'photos') {
      upload.photos.push(await part.toBuffer());
    } else if (part.type === 'field' && part.fieldname === 'complaint') {
      if (part.valueTruncated) throw new ApiError('too_large', { complaint: 'too_large' });
      // The plugin has already parsed a field that is declared as application/json.
      upload.complaint = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
    } else {
      throw new ApiError(
        'malformed_request',
        {},
        { message: 'Expected a "complaint" field and "photos" files.' },
      );
    }
  }
  return upload;
}

function rethrowAsApiError(error: FastifyError): never {
  if (error instanceof ApiError) throw error;
  if (error.code === 'FST_FILES_LIMIT') throw createPhotoLimitError('too_many');
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw createPhotoLimitError('too_large');
  throw new ApiError('malformed_request');
}

export async function readUpload(request: FastifyRequest, reply: FastifyReply): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) throw createPhotoLimitError('too_large');
  return Promise.race([readParts(request).catch(rethrowAsApiError), rejectOnOverflow(request, reply)]);
}
