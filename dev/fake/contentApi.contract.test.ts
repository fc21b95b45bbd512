/** The behaviour that the app relies on. The fake, and the real client on the real service, both pass it. */
import { randomUUID } from 'node:crypto';
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import { addStarterLines } from '@lajur/core/geo';
import { packReference } from '@lajur/core/network';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import { transitionComplaint } from '../../service/src/lib/db/complaintTransitions';
import { toUpserts } from '../../service/src/lib/db/publish';
import { buildSubmission, createImage } from '../testing/complaintRequests';
import { MINIMAL_CONTENT } from '../testing/minimalContent';
import { startTestService } from '../testing/testService';
import { createFakeContentService } from './fakeContentService';

/** The service draws a line for a road that has none. The fake serves its content as given. */
const CONTENT = addStarterLines(MINIMAL_CONTENT);
const PHOTO = new Blob([await createImage().jpeg().toBuffer()], { type: 'image/jpeg' });
const OVERSIZED_PHOTO = new Blob([PHOTO, new Uint8Array(COMPLAINT_LIMITS.maxPhotoBytes)], {
  type: 'image/jpeg',
});
const TEXT_FILE = new Blob(['not an image'], { type: 'text/plain' });
const AMENDED_DESCRIPTION = 'Lubangnya ada di lajur kanan, bukan kiri.';

async function startFake() {
  const fake = createFakeContentService(CONTENT);
  return {
    ...fake,
    listStored: async (localId) =>
      fake
        .listComplaints()
        .filter(({ submission }) => submission.localId === localId)
        .map(({ submission, photos }) => ({
          description: submission.description,
          photoCount: photos.length,
        })),
    stop: async () => undefined,
  };
}

async function startReal() {
  const { url, pool, publish, stop } = await startTestService({ content: CONTENT });
  return {
    api: createHttpContentApi(url),
    publish: (content) => publish(toUpserts(content)),
    moveComplaint: (reference, status, reply) =>
      transitionComplaint(pool, { reference, status, reply, actor: 'test' }),
    async listStored(localId) {
      const { rows } = await pool.query(
        `SELECT description, (SELECT count(*)::int FROM complaint_photos WHERE local_id = $1) AS "photoCount"
         FROM complaints WHERE local_id = $1`,
        [localId],
      );
      return rows;
    },
    stop,
  };
}

describe.each([
  ['the fake', startFake],
  ['the real client and service', startReal],
])('%s', (_name, startService) => {
  let service;
  let api;

  beforeAll(async () => {
    service = await startService();
    api = service.api;
  });
  afterAll(() => service.stop());

  async function disableComplaints() {
    const { operators } = CONTENT;
    await service.publish({
      operators: operators.map((operator) => ({ ...operator, complaintsEnabled: false })),
    });
    onTestFinished(() => service.publish({ operators }));
  }

  describe('reads', () => {
    test('returns the seven reference sets', async () => {
      expect((await api.fetchReference()).reference).toEqual(packReference(CONTENT));
    });

    test('returns the saved snapshot itself when nothing changed', async () => {
      const saved = await api.fetchReference();
      expect(await api.fetchReference(saved)).toBe(saved);
    });

    test('returns a change that was published after the saved snapshot', async () => {
      const saved = await api.fetchReference();
      await disableComplaints();
      expect((await api.fetchReference(saved)).reference.operators[0].complaintsEnabled).toBe(false);
    });

    test('returns the live items, also on a repeated request', async () => {
      expect(await api.fetchLive()).toEqual(CONTENT.liveItems);
      expect(await api.fetchLive()).toEqual(CONTENT.liveItems);
    });

    test('returns the news', async () => {
      expect(await api.fetchNews()).toEqual(CONTENT.news);
    });

    test.each([
      ['north', CONTENT.forecasts],
      ['south', []],
      ['removed-road', []],
    ])('returns only the forecasts of %s', async (roadId, expected) => {
      expect(await api.fetchForecasts(roadId)).toEqual(expected);
    });
  });

  describe('postComplaint', () => {
    test('stores the text and the photos', async () => {
      const submission = buildSubmission();
      await api.postComplaint(submission, [PHOTO, PHOTO]);
      expect(await service.listStored(submission.localId)).toEqual([
        { description: submission.description, photoCount: 2 },
      ]);
    });

    test('returns a receipt with a short reference', async () => {
      expect(await api.postComplaint(buildSubmission(), [])).toEqual({
        remoteId: expect.stringMatching(/^[\da-f-]{36}$/),
        reference: expect.stringMatching(/^\w{4}-\w{4}$/),
        status: 'sent',
      });
    });

    test('returns the first receipt for a repeated POST', async () => {
      const submission = buildSubmission();
      const receipt = await api.postComplaint(submission, []);
      expect(await api.postComplaint(submission, [])).toEqual(receipt);
    });

    test('keeps the remoteId of an amended complaint', async () => {
      const submission = buildSubmission();
      const receipt = await api.postComplaint(submission, []);
      expect(await api.postComplaint({ ...submission, revision: 1 }, [])).toEqual(receipt);
    });

    test('keeps the highest revision in any order of arrival', async () => {
      const submission = buildSubmission();
      await api.postComplaint(submission, [PHOTO]);
      await api.postComplaint({ ...submission, revision: 1, description: AMENDED_DESCRIPTION }, []);
      await api.postComplaint(submission, [PHOTO]);
      expect(await service.listStored(submission.localId)).toEqual([
        { description: AMENDED_DESCRIPTION, photoCount: 0 },
      ]);
    });

    test.each([
      [{ description: 'too_short' }, 422, { description: 'Lubang' }, []],
      [{ contactPhone: 'invalid_phone' }, 422, { contactPhone: '14080' }, []],
      [{ kmMarker: 'invalid' }, 422, { kmMarker: -1 }, []],
      [{ roadId: 'unknown_road' }, 422, { roadId: 'removed-road' }, []],
      [{ photos: 'invalid_image' }, 422, {}, [TEXT_FILE]],
      [{ photos: 'too_many' }, 413, {}, [PHOTO, PHOTO, PHOTO, PHOTO]],
      [{ photos: 'too_large' }, 413, {}, [OVERSIZED_PHOTO]],
    ])('rejects %j with %i', async (fields, status, overrides, photos) => {
      await expect(api.postComplaint(buildSubmission(overrides), photos)).rejects.toMatchObject({
        status,
        body: { fields },
      });
    });

    test('rejects a new complaint for an operator that has disabled complaints', async () => {
      await disableComplaints();
      await expect(api.postComplaint(buildSubmission(), [])).rejects.toMatchObject({
        status: 422,
        body: { code: 'complaints_disabled' },
      });
    });

    test('accepts a repeated POST after the operator has disabled complaints', async () => {
      const submission = buildSubmission();
      const receipt = await api.postComplaint(submission, []);
      await disableComplaints();
      expect(await api.postComplaint(submission, [])).toEqual(receipt);
    });
  });

  describe('getComplaint', () => {
    test.each([
      ['in_review', ['sent', 'in_review'], null],
      ['answered', ['sent', 'in_review', 'answered'], 'Sudah ditambal.'],
      ['closed', ['sent', 'in_review', 'answered', 'closed'], 'Sudah ditambal.'],
    ])(
      'returns only the status, history and reply after a move to %s',
      async (status, historyStatuses, reply) => {
        const receipt = await api.postComplaint(buildSubmission(), [PHOTO]);
        await service.moveComplaint(receipt.reference, status, 'Sudah ditambal.');
        const history = historyStatuses.map((historyStatus) => ({
          status: historyStatus,
          at: expect.any(String),
        }));
        expect(await api.getComplaint(receipt.remoteId)).toEqual({ ...receipt, status, history, reply });
      },
    );

    test('responds with 404 for an unknown remoteId', async () => {
      await expect(api.getComplaint(randomUUID())).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('deleteComplaint', () => {
    test.each(['remoteId', 'localId'])('erases a complaint by its %s', async (idName) => {
      const submission = buildSubmission();
      const receipt = await api.postComplaint(submission, [PHOTO]);
      await api.deleteComplaint({ ...submission, ...receipt }[idName]);
      expect(await service.listStored(submission.localId)).toEqual([]);
    });

    test('succeeds when repeated', async () => {
      const { remoteId } = await api.postComplaint(buildSubmission(), []);
      await api.deleteComplaint(remoteId);
      await expect(api.deleteComplaint(remoteId)).resolves.toBeUndefined();
    });

    test('makes a late repeat of the POST fail with 410', async () => {
      const submission = buildSubmission();
      const { remoteId } = await api.postComplaint(submission, []);
      await api.deleteComplaint(remoteId);
      await expect(api.postComplaint(submission, [])).rejects.toMatchObject({
        status: 410,
        body: { code: 'withdrawn' },
      });
    });

    test('makes a first POST that arrives after it fail with 410', async () => {
      const submission = buildSubmission();
      await api.deleteComplaint(submission.localId);
      await expect(api.postComplaint(submission, [])).rejects.toMatchObject({ status: 410 });
    });
  });
});
