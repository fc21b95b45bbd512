/** Runs random histories of user actions and faults against the real outbox, and compares it with a model. */
import assert from 'node:assert/strict';
import { MINUTE_MS } from '@lajur/core/formats';
import { advanceClock, createOutboxDevice, installFakeTimers } from '@/test/outboxDevice';
import { VALID_INPUT } from '../../../dev/testing/localComplaints';
import { createRandom } from '../../../dev/testing/random';
import { recordEvent } from './complaintStore';
import { createStatusRefresher } from './statusRefresher';

const SEED = 20_270_108;
const HISTORY_COUNT = 1000;
const STEP_COUNT = 50;
const MIN_RETRY_DELAY_MS = 10_000;
const LATENCIES_MS = [0, 0, 2000];
const FAULTS = [{}, {}, { status: 503 }, { status: 429 }, { isUnreachable: true }, { isResponseLost: true }];
const ALLOWED_NEXT_STATUSES = {
  draft: ['queued'],
  queued: ['sent', 'failed'],
  failed: ['queued'],
  sent: ['in_review', 'answered', 'closed'],
  in_review: ['answered', 'closed'],
  answered: ['closed'],
  closed: [],
};

async function waitForLatency(latencyMs) {
  if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
}

/** Adds latency to both directions of each POST, and records every POST that breaks a rule. */
function monitorPosts({ device, random, expected, violations }) {
  const { postComplaint } = device.service.api;
  device.service.api.postComplaint = async (submission, photos) => {
    const { posts } = expected.get(submission.localId);
    const launchPosts = posts.filter(({ store }) => store === device.getStore());
    if (!device.isConnected()) violations.push('POST without a network');
    if (device.readComplaint(submission.localId)?.status !== 'queued')
      violations.push('POST while not queued');
    if (launchPosts.length >= 3) violations.push('Fourth POST without a Retry');
    if (launchPosts.some(({ settledAtMs }) => Date.now() < settledAtMs + MIN_RETRY_DELAY_MS)) {
      violations.push('POST during or too soon after the previous one');
    }

    const post = { store: device.getStore(), settledAtMs: Infinity, error: null };
    posts.push(post);
    await waitForLatency(random.pickItem(LATENCIES_MS));
    const [response] = await Promise.allSettled([postComplaint(submission, photos)]);
    await waitForLatency(random.pickItem(LATENCIES_MS));
    post.settledAtMs = Date.now();
    if (response.status === 'fulfilled') return response.value;
    post.error = response.reason;
    throw response.reason;
  };
}

/** Records every write that makes a status transition which the rules forbid. */
function monitorWrites({ device, expected, violations, coverage }) {
  const { setItem } = device.storage;
  device.storage.setItem = async (key, value) => {
    const next = JSON.parse(value);
    const previous = device.readComplaint(next.localId);
    await setItem(key, value);
    if (!previous || previous.status === next.status) return;

    const transition = `${previous.status} > ${next.status}`;
    coverage.add(transition);
    if (!ALLOWED_NEXT_STATUSES[previous.status].includes(next.status)) violations.push(transition);
    const model = expected.get(next.localId);
    if (next.status === 'queued') model.posts = [];
    if (next.status === 'failed') {
      const errors = model.posts.flatMap(({ error }) => error ?? []);
      coverage.add(next.failure.code);
      if (errors.length < 3 && !errors.some(({ status }) => status === 429))
        violations.push('Failed too early');
    }
  };
}

function createScenario(random, coverage) {
  const scenario = { device: createOutboxDevice(), random, coverage, expected: new Map(), violations: [] };
  monitorPosts(scenario);
  monitorWrites(scenario);
  return scenario;
}

/** The model changes only when the app reports success. A rejected write must change nothing. */
function listActions({ device, random, expected }) {
  const pickModel = () => (expected.size > 0 ? random.pickItem([...expected.values()].slice(-2)) : undefined);
  const createDescription = () => `Keluhan dengan nomor urut ${random.nextInteger(0, 1e9)}`;

  async function createDraft() {
    const description = createDescription();
    const photos = random.nextBoolean(0.5) ? [`${description}.jpg`] : [];
    const localId = await device.saveDraft({ description }, photos);
    expected.set(localId, { localId, description, photos, isSubmitted: false, isDeleted: false, posts: [] });
  }

  async function editComplaint() {
    const model = pickModel();
    if (!model || model.isDeleted) return;
    const isEditable = ['draft', 'failed'].includes(device.readComplaint(model.localId).status);
    const input = { ...VALID_INPUT, description: createDescription() };
    await recordEvent(device.getStore(), model.localId, { type: 'input_edited', input });
    if (isEditable) model.description = input.description;
  }

  async function sendComplaint() {
    const model = pickModel();
    if (!model) return createDraft();
    await recordEvent(device.getStore(), model.localId, { type: 'send_requested' });
    model.isSubmitted = true;
  }

  async function deleteComplaint() {
    const model = pickModel();
    if (!model) return;
    await recordEvent(device.getStore(), model.localId, { type: 'delete_requested' });
    model.isDeleted = true;
  }

  async function answerComplaint() {
    const [complaint] = device.service.listComplaints();
    if (complaint)
      device.service.moveComplaint(complaint.reference, random.pickItem(ALLOWED_NEXT_STATUSES.sent));
    await createStatusRefresher(device.getStore(), device.service.api).refreshStatuses();
  }

  async function setStorageFault() {
    const isFailing = random.nextBoolean(0.3);
    device.storage.shouldRejectWrite = () => isFailing;
  }

  const weightedActions = [
    [1, createDraft],
    [3, editComplaint],
    [5, sendComplaint],
    [1, deleteComplaint],
    [1, answerComplaint],
    [2, setStorageFault],
    [2, async () => device.service.setFault(random.pickItem(FAULTS))],
    [2, () => device.setConnected(random.nextBoolean(0.75))],
    [1, async () => device.scheduleKill(random.nextInteger(0, 4))],
    [8, () => advanceClock(random.pickItem([2000, MIN_RETRY_DELAY_MS, 3 * MINUTE_MS]))],
  ] as const;
  return weightedActions.flatMap(([weight, action]) => Array(weight).fill(action));
}

function assertNothingLost({ device, expected }) {
  for (const { localId, description, photos, isDeleted } of expected.values()) {
    if (isDeleted) continue;
    assert.equal(device.readComplaint(localId)?.description, description);
    assert.ok(
      photos.every((photoName) => device.photos.storedFiles.has(photoName)),
      'A photo file is lost',
    );
  }
}

async function waitForOutbox() {
  for (let step = 0; step < 20; step++) await advanceClock(MINUTE_MS);
}

/** Ends every fault, lets the outbox finish, and presses Retry on what has failed. */
async function recoverFromFaults({ device, expected }) {
  device.service.setFault({});
  device.storage.shouldRejectWrite = () => false;
  if (!device.isConnected()) await device.setConnected(true);
  if (device.isKillScheduled()) await device.restartApp();
  await waitForOutbox();

  for (const { localId, isDeleted } of expected.values()) {
    if (isDeleted) continue;
    const { status } = device.readComplaint(localId);
    assert.notEqual(status, 'queued', 'A complaint is stuck in the queue');
    if (status === 'failed') await device.dispatchEvent(localId, { type: 'send_requested' });
  }
  await waitForOutbox();
  await device.restartApp();
}

function assertFinalState({ device, expected, coverage }) {
  const remoteComplaints = device.service.listComplaints();
  assert.ok(
    remoteComplaints.every(({ submission }) => expected.has(submission.localId)),
    'A complaint is duplicated',
  );

  for (const { localId, description, photos, isSubmitted, isDeleted } of expected.values()) {
    const remote = remoteComplaints.find(({ submission }) => submission.localId === localId);
    const results = device.results.filter((entry) => entry.localId === localId).map(({ result }) => result);
    for (const result of results) coverage.add(result);

    if (isDeleted) {
      assert.equal(device.readComplaint(localId), null);
      const wasUserWarned = results.some((result) => result.startsWith('withdrawal_'));
      assert.ok(!remote || wasUserWarned, 'A deleted complaint stayed on the service without a warning');
    } else if (isSubmitted) {
      assert.equal(remote?.submission.description, description);
      assert.equal(remote.photos.length, photos.length);
      assert.equal(device.readComplaint(localId).remoteId, remote.remoteId);
      if (remote.submission.revision > 0) coverage.add('amended');
    } else {
      assert.equal(remote, undefined, 'A draft reached the service');
    }
  }
}

async function runHistory(scenario) {
  const { device, random, violations } = scenario;
  const actions = listActions(scenario);
  for (let step = 0; step < STEP_COUNT; step++) {
    // An action is not awaited, because it never settles if the app is killed during it.
    random
      .pickItem(actions)()
      .catch((error) => error.message.startsWith('SQLITE') || violations.push(error.stack));
    await advanceClock();
    if (device.isKilled()) await device.restartApp();
    assertNothingLost(scenario);
  }
  await recoverFromFaults(scenario);
  assertNothingLost(scenario);
  assertFinalState(scenario);
  assert.equal(violations.join('\n'), '');
}

test(`no complaint is lost, duplicated or stuck in ${HISTORY_COUNT} random histories`, async () => {
  installFakeTimers();
  const random = createRandom(SEED);
  const coverage = new Set();
  for (let index = 0; index < HISTORY_COUNT; index++) {
    jest.clearAllTimers();
    await runHistory(createScenario(random, coverage)).catch((error) => {
      throw new Error(`History ${index} of seed ${SEED}: ${error.message}`, { cause: error });
    });
  }

  const allTransitions = Object.entries(ALLOWED_NEXT_STATUSES).flatMap(([status, nextStatuses]) =>
    nextStatuses.map((nextStatus) => `${status} > ${nextStatus}`),
  );
  const rareOutcomes = [
    'unreachable',
    'refused',
    'amended',
    'withdrawn',
    'withdrawal_failed',
    'withdrawal_unconfirmed',
  ];
  expect([...coverage]).toEqual(expect.arrayContaining([...allTransitions, ...rareOutcomes]));
}, 300_000);
