import { CONTENT_PATHS } from '@lajur/core/schemas';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildSubmission, postComplaint } from '../../../dev/testing/complaintRequests';
import { startDatabaseProxy } from '../../../dev/testing/databaseProxy';
import { buildLiveItem, MINIMAL_CONTENT } from '../../../dev/testing/minimalContent';
import { startTestService } from '../../../dev/testing/testService';

const first = await startTestService({ content: MINIMAL_CONTENT });
const proxy = await startDatabaseProxy(first.databaseUrl);
const second = await startTestService({ databaseUrl: proxy.url });

const pollUntil = (getValue) => expect.poll(getValue, { timeout: 40_000 });
const fetchJson = async ({ url }, path) => (await fetch(url + path)).json();
const fetchEtags = ({ url }) =>
  Promise.all(
    Object.values(CONTENT_PATHS).map(async (path) => (await fetch(url + path)).headers.get('etag')),
  );
const getPostStatus = async () => (await postComplaint(second.url, buildSubmission())).status;
const publishTariff = (amountIdr) =>
  first.publish({ tariffs: { upserts: [{ ...MINIMAL_CONTENT.tariffs[0], amountIdr }] } });

afterAll(async () => {
  proxy.stop();
  await second.stop();
  await first.stop();
});

describe('two instances on one database', () => {
  test('serve the same ETags', async () => {
    expect(await fetchEtags(second)).toEqual(await fetchEtags(first));
  });

  test('serve the same ETags after a publish', async () => {
    await publishTariff(13_000);
    await pollUntil(() => fetchEtags(second)).toEqual(await fetchEtags(first));
  });

  test('learn of a publish by notification, without waiting for a poll', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const withoutPolling = await startTestService({ databaseUrl: first.databaseUrl });
    vi.useRealTimers();
    onTestFinished(withoutPolling.stop);

    const item = buildLiveItem({ id: 'notified' });
    await first.publish({ liveItems: { upserts: [item] } });
    await pollUntil(() => fetchJson(withoutPolling, '/live')).toContainEqual(item);
  });
});

describe('when PostgreSQL goes away', () => {
  afterEach(async () => {
    proxy.setState('forwarding');
    await pollUntil(() => fetchJson(second, '/health')).toEqual({ status: 'ok' });
  });

  test('reads keep being served', async () => {
    proxy.setState('refusing');
    await pollUntil(() => fetchJson(second, '/health')).toEqual({ status: 'degraded' });
    expect(await fetchJson(second, '/gates')).toEqual(MINIMAL_CONTENT.gates);
  });

  test('complaints get 503 until it is back', async () => {
    proxy.setState('refusing');
    expect(await getPostStatus()).toBe(503);
    proxy.setState('forwarding');
    expect(await getPostStatus()).toBe(201);
  });

  test('a publish that was missed is served once it is back', async () => {
    proxy.setState('refusing');
    await publishTariff(15_000);
    proxy.setState('forwarding');
    await pollUntil(() => fetchJson(second, '/tariffs')).toMatchObject([{ amountIdr: 15_000 }]);
  });

  test('without closing its connections, complaints get 503 and do not hang', async () => {
    proxy.setState('unresponsive');
    expect(await getPostStatus()).toBe(503);
  });
});
