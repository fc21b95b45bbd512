import { CONTENT_PATHS } from '@lajur/core/schemas';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildSubmission, postComplaint } from '../../../dev/testing/complaintRequests';
import { startDatabaseProxy } from '../../../dev/testing/databaseProxy';
import { buildLiveItem, MINIMAL_CONTENT } from '../../../dev/testing/minimalContent';
import { startTestService } from '../../../dev/testing/testService';

const firstInstance = await startTestService({ content: MINIMAL_CONTENT });
const proxy = await startDatabaseProxy(firstInstance.databaseUrl);
const secondInstance = await startTestService({ databaseUrl: proxy.url });

const pollUntil = (getValue) => expect.poll(getValue, { timeout: 40_000 });
const fetchJson = async ({ url }, path) => (await fetch(url + path)).json();
const fetchEtags = ({ url }) =>
  Promise.all(
    Object.values(CONTENT_PATHS).map(async (path) => (await fetch(url + path)).headers.get('etag')),
  );
const getPostStatus = async () => (await postComplaint(secondInstance.url, buildSubmission())).status;
const publishTariff = (amountIdr) =>
  firstInstance.publish({ tariffs: { upserts: [{ ...MINIMAL_CONTENT.tariffs[0], amountIdr }] } });

afterAll(async () => {
  proxy.stop();
  await secondInstance.stop();
  await firstInstance.stop();
});

describe('two instances on one database', () => {
  test('serve the same ETags', async () => {
    expect(await fetchEtags(secondInstance)).toEqual(await fetchEtags(firstInstance));
  });

  test('serve the same ETags after a publish', async () => {
    await publishTariff(13_000);
    await pollUntil(() => fetchEtags(secondInstance)).toEqual(await fetchEtags(firstInstance));
  });

  test('detect a publish by notification, without waiting for a poll', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const withoutPolling = await startTestService({ databaseUrl: firstInstance.databaseUrl });
    vi.useRealTimers();
    onTestFinished(withoutPolling.stop);

    const item = buildLiveItem({ id: 'notified' });
    await firstInstance.publish({ liveItems: { upserts: [item] } });
    await pollUntil(() => fetchJson(withoutPolling, '/live')).toContainEqual(item);
  });
});

describe('when PostgreSQL is unreachable', () => {
  afterEach(async () => {
    proxy.setState('forwarding');
    await pollUntil(() => fetchJson(secondInstance, '/health')).toEqual({ status: 'ok' });
  });

  test('reads keep being served', async () => {
    proxy.setState('refusing');
    await pollUntil(() => fetchJson(secondInstance, '/health')).toEqual({ status: 'degraded' });
    expect(await fetchJson(secondInstance, '/gates')).toEqual(MINIMAL_CONTENT.gates);
  });

  test('complaints get 503 until it recovers', async () => {
    proxy.setState('refusing');
    expect(await getPostStatus()).toBe(503);
    proxy.setState('forwarding');
    expect(await getPostStatus()).toBe(201);
  });

  test('a publish that was missed is served once it recovers', async () => {
    proxy.setState('refusing');
    await publishTariff(15_000);
    proxy.setState('forwarding');
    await pollUntil(() => fetchJson(secondInstance, '/tariffs')).toMatchObject([{ amountIdr: 15_000 }]);
  });

  test('without closing its connections, complaints get 503 and do not hang', async () => {
    proxy.setState('unresponsive');
    expect(await getPostStatus()).toBe(503);
  });
});
