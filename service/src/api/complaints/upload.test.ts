import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildSubmission,
  createImage,
  encodeComplaintForm,
  postComplaint,
} from '../../../../dev/testing/complaintRequests';
import { MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { startTestService } from '../../../../dev/testing/testService';

const MEBIBYTE = 1024 * 1024;
const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const PHOTO_PART_START = '--x\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n';

const { url, pool, stop } = await startTestService({ content: MINIMAL_CONTENT });
const photo = await createImage().jpeg().toBuffer();
afterAll(stop);

const padPhoto = (byteCount) => Buffer.concat([photo], byteCount);
const postBody = (contentType, body, options = {}) =>
  fetch(`${url}/complaints`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
    duplex: 'half',
    ...options,
  });

async function storePhotos(photos) {
  const submission = buildSubmission();
  await postComplaint(url, submission, photos);
  const { rows } = await pool.query(
    'SELECT jpeg FROM complaint_photos WHERE local_id = $1 ORDER BY photo_index',
    [submission.localId],
  );
  return Promise.all(rows.map(({ jpeg }) => sharp(jpeg).metadata()));
}

describe('stored photos', () => {
  test('have no metadata', async () => {
    const geotaggedPhoto = await createImage()
      .withExif({ IFD3: { GPSLatitude: '6/1 12/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(geotaggedPhoto).metadata()).exif).toBeDefined();
    const [stored] = await storePhotos([geotaggedPhoto]);
    expect(stored.exif).toBeUndefined();
  });

  test('are upright', async () => {
    const rotatedPhoto = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await storePhotos([rotatedPhoto])).toMatchObject([{ width: 48, height: 64 }]);
  });

  test('are JPEGs of at most 1600 px, in their order', async () => {
    const photos = [
      await createImage(3200, 800).png().toBuffer(),
      await createImage(10, 10).webp().toBuffer(),
    ];
    expect(await storePhotos(photos)).toMatchObject([
      { format: 'jpeg', width: 1600 },
      { format: 'jpeg', width: 10 },
    ]);
  });

  test('may be three of exactly 2 MB', async () => {
    expect(await storePhotos(Array(3).fill(padPhoto(2 * MEBIBYTE)))).toHaveLength(3);
  });
});

test.each([
  ['a fourth photo', [photo, photo, photo, photo], 413, 'too_many'],
  ['a photo over 2 MB', [padPhoto(2 * MEBIBYTE + 1)], 413, 'too_large'],
  ['a huge-pixel image', [await createImage(6000, 6000).png().toBuffer()], 413, 'too_many_pixels'],
  ['a file that is no image', [photo, Buffer.from('%PDF-1.7')], 422, 'invalid_image'],
  ['an empty file', [Buffer.alloc(0)], 422, 'invalid_image'],
  [
    'a truncated JPEG',
    [(await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000)],
    422,
    'invalid_image',
  ],
  [
    'an SVG',
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    422,
    'invalid_image',
  ],
])('%s is refused and nothing is stored', async (_name, photos, status, code) => {
  const submission = buildSubmission();
  const response = await postComplaint(url, submission, photos);
  expect([response.status, (await response.json()).fields]).toEqual([status, { photos: code }]);
  expect((await postComplaint(url, submission)).status).toBe(201);
});

describe.each(['application/json', MULTIPART_TYPE])('a 100 MB body of %s', (contentType) => {
  test('gets 413 when it declares its length', async () => {
    const response = await postBody(contentType, Buffer.alloc(100 * MEBIBYTE));
    expect(await response.json()).toMatchObject({ code: 'too_large' });
  });

  test('gets 413 before its end when it is chunked', async () => {
    const unfinishedBody = new ReadableStream({
      start: (controller) => controller.enqueue(Buffer.concat([Buffer.from(PHOTO_PART_START)], 8 * MEBIBYTE)),
    });
    expect((await postBody(contentType, unfinishedBody)).status).toBe(413);
  });
});

test.each([
  ['truncated JSON', 'application/json', '{"localId":', 400],
  ['JSON that is no object', 'application/json', '[]', 422],
  ['plain text', 'text/plain', 'halo', 415],
  ['multipart without a boundary', 'multipart/form-data', 'halo', 400],
  ['truncated multipart', MULTIPART_TYPE, `${PHOTO_PART_START}abc`, 400],
  ['multipart without a complaint', MULTIPART_TYPE, `${PHOTO_PART_START}abc\r\n--x--`, 422],
])('%s is refused', async (_name, contentType, body, status) => {
  expect((await postBody(contentType, body)).status).toBe(status);
});

test('uploads that stall are limited in memory, which is released when they abort', async () => {
  const { contentType, body: fullBody } = await encodeComplaintForm(
    buildSubmission(),
    Array(3).fill(padPhoto(2 * MEBIBYTE)),
  );
  const truncatedBody = fullBody.subarray(0, -100);
  const abortController = new AbortController();
  const stalledUploads = Array.from({ length: 23 }, () => {
    const body = new ReadableStream({ start: (controller) => controller.enqueue(truncatedBody) });
    return postBody(contentType, body, { signal: abortController.signal });
  });
  expect((await Promise.any(stalledUploads)).status).toBe(503);

  abortController.abort();
  await expect
    .poll(() => storePhotos(Array(3).fill(padPhoto(2 * MEBIBYTE))), { timeout: 20_000 })
    .toHaveLength(3);
});
