/** Complaint bodies, photos and HTTP requests for tests and benchmarks of the service. */
import { randomUUID } from 'node:crypto';
import type { ComplaintSubmission } from '@lajur/core/complaints';
import sharp from 'sharp';
import type { Sharp } from 'sharp';

/** The default road is one of `MINIMAL_CONTENT`. */
export function buildSubmission(overrides: Partial<ComplaintSubmission> = {}): ComplaintSubmission {
  return {
    localId: randomUUID(),
    roadId: 'north',
    kmMarker: 12.5,
    category: 'road_damage',
    description: 'Ada lubang besar di lajur kiri.',
    contactPhone: '081200001234',
    revision: 0,
    ...overrides,
  };
}

export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#f2a93b' } });
}

function buildComplaintForm(complaint: unknown, photos: readonly Uint8Array[]): FormData {
  const form = new FormData();
  form.append('complaint', JSON.stringify(complaint));
  for (const photo of photos)
    form.append('photos', new File([new Uint8Array(photo)], 'photo.jpg', { type: 'image/jpeg' }));
  return form;
}

/** Returns the multipart request as bytes, so that a caller controls when each part of it is sent. */
export async function encodeComplaintForm(
  complaint: unknown,
  photos: readonly Uint8Array[],
): Promise<{ contentType: string; body: Buffer }> {
  const encoded = new Response(buildComplaintForm(complaint, photos));
  return {
    contentType: encoded.headers.get('content-type') ?? '',
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** Sends JSON, or multipart if there are photos. */
export function postComplaint(
  serviceUrl: string,
  complaint: unknown,
  photos: readonly Uint8Array[] = [],
): Promise<Response> {
  const content =
    photos.length > 0
      ? { body: buildComplaintForm(complaint, photos) }
      : { body: JSON.stringify(complaint), headers: { 'content-type': 'application/json' } };
  return fetch(`${serviceUrl}/complaints`, { method: 'POST', ...content });
}
