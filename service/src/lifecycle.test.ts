import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  buildSubmission,
  createImage,
  encodeComplaintForm,
  postComplaint,
} from '../../dev/testing/complaintRequests';
import { MINIMAL_CONTENT } from '../../dev/testing/minimalContent';
import { startServerProcess } from '../../dev/testing/serverProcess';
import { createTestDatabase, publishTestChanges } from '../../dev/testing/testDatabase';
import { toUpserts } from './lib/db/publish';

const { url: databaseUrl, pool, drop } = await createTestDatabase();
await publishTestChanges(pool, toUpserts(MINIMAL_CONTENT));
const photos = Array(3).fill(await createImage(800, 600).jpeg().toBuffer());
afterAll(drop);

async function startService(settings = {}) {
  const service = await startServerProcess({ DATABASE_URL: databaseUrl, ...settings });
  onTestFinished(() => service.stop('SIGKILL'));
  return service;
}

/** Returns the photo count of each of `submissions` that is stored, by localId. */
async function countStoredPhotos(submissions) {
  const { rows } = await pool.query({
    text: `SELECT local_id, count(jpeg)::integer FROM complaints LEFT JOIN complaint_photos USING (local_id)
           WHERE local_id = ANY($1) GROUP BY local_id`,
    values: [submissions.map(({ localId }) => localId)],
    rowMode: 'array',
  });
  return new Map(rows);
}

test('SIGTERM lets an upload finish', async () => {
  const service = await startService();
  const { contentType, body } = await encodeComplaintForm(buildSubmission(), photos);
  const headers = { 'content-type': contentType, expect: '100-continue' };
  const request = http.request(`${service.url}/complaints`, { method: 'POST', headers });
  await once(request, 'continue');
  request.write(body.subarray(0, 1000));

  const exitCode = service.stop('SIGTERM');
  const isListening = () =>
    fetch(`${service.url}/health`).then(
      () => true,
      () => false,
    );
  await expect.poll(isListening, { timeout: 20_000 }).toBe(false);
  const [response] = await once(request.end(body.subarray(1000)), 'response');

  expect(response.statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test('SIGKILL during uploads loses no acknowledged complaint', async () => {
  const service = await startService();
  const acknowledged = [];
  await Promise.allSettled(
    Array.from({ length: 40 }, async () => {
      const submission = buildSubmission();
      if ((await postComplaint(service.url, submission, photos)).ok) acknowledged.push(submission);
      if (acknowledged.length === 5) await service.stop('SIGKILL');
    }),
  );
  expect(acknowledged.length).toBeGreaterThanOrEqual(5);
  expect(await countStoredPhotos(acknowledged)).toEqual(
    new Map(acknowledged.map(({ localId }) => [localId, 3])),
  );
});

test('SIGKILL between a complaint and its photos leaves no half complaint', async () => {
  const service = await startService();
  const submission = buildSubmission();
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE complaint_photos');
  const upload = postComplaint(service.url, submission, photos).catch(() => 'failed');
  const countBlockedQueries = async () =>
    (await pool.query("SELECT FROM pg_locks WHERE relation = 'complaint_photos'::regclass AND NOT granted"))
      .rowCount;
  await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(1);

  await service.stop('SIGKILL');
  lockHolder.release(true);

  expect(await upload).toBe('failed');
  expect(await countStoredPhotos([submission])).toEqual(new Map());
});

test('it serves HTTPS from a certificate and key', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'lajur-tls-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const [certFile, keyFile] = ['cert.pem', 'key.pem'].map((name) => path.join(directory, name));
  const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=lajur -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-out', certFile, '-keyout', keyFile], { stdio: 'pipe' });

  const { url } = await startService({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile });
  const [response] = await once(https.get(`${url}/roads`, { ca: readFileSync(certFile) }), 'response');
  expect(response.resume().statusCode).toBe(200);
});

test('it does not start without its secret', async () => {
  await expect(startService({ AUTH_SECRET: '' })).rejects.toThrow(/^Exited with 1: AUTH_SECRET must be .*$/);
});

test('it does not start on a database with pending migrations', async () => {
  const outdated = await createTestDatabase({ migrationCount: 1 });
  onTestFinished(outdated.drop);
  await expect(startService({ DATABASE_URL: outdated.url })).rejects.toThrow('npm run -s lajur -- migrate');
});
