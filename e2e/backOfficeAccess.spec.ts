import { expect, test } from '@playwright/test';
import { STAFF_LOGINS } from '../dev/staffLogins';
import { listActions, listRoutePatterns, postAction } from './support/backOfficeRequests';
import { OTHER_OPERATOR_LOGIN, startTargetService } from './support/backOfficeTargets';

const PUBLIC_ROUTES = ['/sign-in', '/icon.svg'];
const OWN_ACCOUNT_ACTIONS = ['signInStaff', 'signOutStaff', 'changeOwnPassword'];
// A navigation from another signed-in page, for which Next renders the page without its layout.
const NAVIGATION_HEADERS = {
  rsc: '1',
  'next-router-state-tree': encodeURIComponent(
    JSON.stringify(['', { children: ['(signed-in)', { children: ['other', {}] }] }]),
  ),
};

let target;
let signedOut;
let otherOperator;
let administrator;

async function createSignedInCaller({ email, password }) {
  const response = await postAction(signedOut, 'signInStaff', { email, password });
  return { ...signedOut, headers: { cookie: response.headers.get('set-cookie').split(';')[0] } };
}

function listPaths(...visibilities) {
  return Object.values(target.routeSamples).flatMap((samples) =>
    visibilities.flatMap((visibility) => samples[visibility] ?? []),
  );
}

async function fetchPath({ serviceUrl, headers }, path, redirect = 'manual') {
  const response = await fetch(`${serviceUrl}/admin${path === '/' ? '' : path}`, { headers, redirect });
  const body = await response.text();
  const leakedTexts = target.privateTexts.filter((text) => body.includes(text) && !path.includes(text));
  return { status: response.status, location: response.headers.get('location'), leakedTexts, body };
}

/** Only pages have a return path, and the overview is the default. */
function getExpectedSignInLocation(path) {
  const hasReturnPath = path !== '/' && target.pagePaths.includes(path);
  return hasReturnPath ? `/admin/sign-in?${new URLSearchParams({ next: path })}` : '/admin/sign-in';
}

async function getActionStatus(caller, name, fields) {
  const response = await postAction(caller, name, fields);
  return /"status":"(\w+)"/.exec(await response.text())?.[1] ?? `HTTP ${response.status}`;
}

async function expectEveryActionStatus(caller, expectedStatus) {
  for (const [name, samples] of Object.entries(target.actionSamples)) {
    for (const fields of samples) {
      expect
        .soft(await getActionStatus(caller, name, fields), `${name} ${JSON.stringify(fields)}`)
        .toMatch(expectedStatus);
    }
  }
}

test.beforeAll(async () => {
  target = await startTargetService();
  signedOut = { serviceUrl: target.service.url };
  otherOperator = await createSignedInCaller(OTHER_OPERATOR_LOGIN);
  administrator = await createSignedInCaller(STAFF_LOGINS.administrator);
});

test.afterAll(() => target.service.stop());

test('every route in the build has a sample request', async () => {
  expect([...PUBLIC_ROUTES, ...Object.keys(target.routeSamples)].sort()).toEqual(
    (await listRoutePatterns()).sort(),
  );
});

test('every server action in the build has a sample request', async () => {
  const builtNames = (await listActions()).map(({ name }) => name);
  expect([...OWN_ACCOUNT_ACTIONS, ...Object.keys(target.actionSamples)].sort()).toEqual(builtNames.sort());
});

test.describe('signed out', () => {
  test('every page, photo and export redirects to the sign-in page', async () => {
    for (const path of listPaths('shared', 'private')) {
      expect
        .soft(await fetchPath(signedOut, path), path)
        .toMatchObject({ status: 307, location: getExpectedSignInLocation(path), leakedTexts: [] });
    }
  });

  test('every page also refuses a navigation that skips the layout', async () => {
    for (const path of target.pagePaths) {
      const response = await fetchPath({ ...signedOut, headers: NAVIGATION_HEADERS }, path, 'follow');
      expect
        .soft(response, path)
        .toMatchObject({ body: expect.stringContaining('NEXT_REDIRECT'), leakedTexts: [] });
    }
  });

  test('every action is refused', async () => {
    await expectEveryActionStatus(signedOut, 'signed_out');
    expect(await getActionStatus(signedOut, 'changeOwnPassword', {})).toBe('signed_out');
  });

  test("the sign-in library's own endpoints do not exist", async () => {
    for (const path of ['/api/auth/sign-up/email', '/admin/api/auth/sign-up/email']) {
      expect((await fetch(`${signedOut.serviceUrl}${path}`, { method: 'POST' })).status).toBe(404);
    }
  });
});

test.describe("another operator's staff", () => {
  test('get 404 for every private page and photo', async () => {
    for (const path of listPaths('private')) {
      expect.soft(await fetchPath(otherOperator, path), path).toMatchObject({ status: 404, leakedTexts: [] });
    }
  });

  test('see nothing private in a shared page or export', async () => {
    for (const path of listPaths('shared')) {
      expect.soft(await fetchPath(otherOperator, path), path).toMatchObject({ status: 200, leakedTexts: [] });
    }
  });

  test('are refused every action, and change nothing', async () => {
    await expectEveryActionStatus(otherOperator, 'forbidden');
    const { rows } = await target.service.pool.query('SELECT DISTINCT actor FROM change_log');
    expect(rows).toEqual([{ actor: 'test' }]);
  });
});

test("an action from another site is refused despite an administrator's cookie", async () => {
  const caller = { ...administrator, headers: { ...administrator.headers, origin: 'https://other.example' } };
  expect(await getActionStatus(caller, 'endLiveItem', target.actionSamples.endLiveItem[0])).toMatch(
    /^HTTP [45]/,
  );
});

// These prove that the samples are valid, so the refusals above are due to access alone. They change the data.
test.describe('an administrator', () => {
  test('opens every path', async () => {
    for (const path of listPaths('shared', 'private')) {
      expect.soft((await fetchPath(administrator, path)).status, path).toBe(200);
    }
  });

  test('gets a page without its layout on a navigation', async () => {
    const caller = { ...administrator, headers: { ...administrator.headers, ...NAVIGATION_HEADERS } };
    const { body } = await fetchPath(caller, '/content', 'follow');
    expect(body).toContain('Gerbang tol');
    expect(body).not.toContain('Panel petugas');
  });

  test('is authorized for every action', async () => {
    await expectEveryActionStatus(administrator, /^(success|invalid|conflict)$/);
  });
});
