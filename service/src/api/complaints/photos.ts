/** Checks an uploaded photo by decoding it, and re-encodes it without metadata such as its GPS position. */
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../errors';

const MAX_MEGAPIXELS = 16;
const JPEG_QUALITY = 80;

// Uploads are untrusted and are read once: only these decoders may run, and nothing is cached.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

/** One photo at a time bounds memory, and leaves cores and pool threads for reads and publishes. */
const runExclusively = pLimit(1);

function rejectAsInvalid(): never {
  throw new ApiError(
    'invalid_fields',
    { photos: 'invalid_image' },
    { message: 'A photo is not a complete JPEG, PNG or WebP image.' },
  );
}

async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) rejectAsInvalid();
  // The pixel limit is checked from the header, so that it has its own error code.
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(rejectAsInvalid);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'too_large',
      { photos: 'too_many_pixels' },
      { message: `A photo has more than ${MAX_MEGAPIXELS} megapixels.` },
    );
  }
  const { maxPhotoSidePx } = COMPLAINT_LIMITS;
  return image
    .resize(maxPhotoSidePx, maxPhotoSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectAsInvalid);
}

/** Returns an upright JPEG for each upload, or throws an `ApiError` for the first that is refused. */
export function sanitizePhotos(uploads: readonly Buffer[]): Promise<Buffer[]> {
  return Promise.all(uploads.map((upload) => runExclusively(reencodePhoto, upload)));
}
