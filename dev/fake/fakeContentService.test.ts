import { afterEach, expect, test, vi } from 'vitest';
import { buildSubmission } from '../testing/complaintRequests';
import { MINIMAL_CONTENT } from '../testing/minimalContent';
import { createFakeContentService } from './fakeContentService';

afterEach(() => vi.useRealTimers());

test('advances a complaint by one status every autoAdvanceMs', async () => {
  vi.useFakeTimers();
  const { api } = createFakeContentService(MINIMAL_CONTENT, { autoAdvanceMs: 1000 });
  const { remoteId } = await api.postComplaint(buildSubmission(), []);

  for (const expectedStatus of ['sent', 'in_review', 'answered', 'closed', 'closed']) {
    expect((await api.getComplaint(remoteId)).status).toBe(expectedStatus);
    vi.advanceTimersByTime(1000);
  }
});

test('stores a complaint whose response is lost', async () => {
  const fake = createFakeContentService(MINIMAL_CONTENT);
  fake.setFault({ isResponseLost: true });
  await expect(fake.api.postComplaint(buildSubmission(), [])).rejects.toThrow(TypeError);
  expect(fake.listComplaints()).toHaveLength(1);
});
