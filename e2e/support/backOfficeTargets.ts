/** Sample requests for every back-office route and action, all targeting the records of operator `alpha`. */
import { CONTENT_PATHS } from '@lajur/core/schemas';
import type { Pool } from 'pg';
import { STAFF_LOGINS } from '../../dev/staffLogins';
import { buildSubmission, createImage, postComplaint } from '../../dev/testing/complaintRequests';
import { MINIMAL_CONTENT } from '../../dev/testing/minimalContent';
import { publishTestChanges } from '../../dev/testing/testDatabase';
import { addStaff, listStaff } from '../../service/src/lib/auth/staffStore';
import { toUpserts } from '../../service/src/lib/db/publish';
import { getRecordKey, getRecordVersion } from '../../service/src/lib/db/records';
import { toFormValues } from '../../service/src/lib/editor/formValues';
import { EDITOR_KINDS, getEditHref } from '../../service/src/lib/editor/sections';
import type { EditorKind } from '../../service/src/lib/editor/sections';
import type { ActionFields } from './backOfficeRequests';
import { startProductionService } from './service';
import type { Service } from './service';

export const OTHER_OPERATOR_LOGIN = { ...STAFF_LOGINS.astra, operatorId: 'beta' };
const OPERATOR_KINDS = EDITOR_KINDS.filter((kind) => kind !== 'news');

/** Any staff may open a `shared` path, and see their own part. Another operator's staff get 404 for a `private` one. */
type RouteSamples = Record<string, { shared?: string[]; private?: string[] }>;

interface TargetService {
  service: Service;
  routeSamples: RouteSamples;
  /** The sample paths that are pages and not downloads. */
  pagePaths: string[];
  actionSamples: Record<string, ActionFields[]>;
  /** No response to another operator's staff may contain one of these. */
  privateTexts: string[];
}

/** The first record of each kind is alpha's. */
function getRecordFields(kind: EditorKind): Record<string, string> {
  const [record] = MINIMAL_CONTENT[kind];
  const formValues = Object.entries(toFormValues(kind, record, 'WIB')).map(([name, texts]) => [
    name,
    texts[0] ?? '',
  ]);
  return {
    ...Object.fromEntries(formValues),
    recordKind: kind,
    recordKey: getRecordKey(kind, record),
    version: getRecordVersion(kind, record),
  };
}

function listRouteSamples(reference: string, staffId: string): RouteSamples {
  return {
    '/': { shared: ['/'] },
    '/account': { shared: ['/account'] },
    '/content': { shared: ['/content'] },
    '/import': { shared: ['/import'] },
    '/log': { shared: ['/log'] },
    '/[section]': {
      shared: OPERATOR_KINDS.map((kind) => `${CONTENT_PATHS[kind]}?road=north`),
      private: ['/news'],
    },
    '/[section]/new': {
      shared: OPERATOR_KINDS.filter((kind) => kind !== 'operators').map(
        (kind) => `${CONTENT_PATHS[kind]}/new`,
      ),
      private: ['/news/new', '/operators/new'],
    },
    '/[section]/edit': {
      private: EDITOR_KINDS.map((kind) => getEditHref(kind, getRecordFields(kind).recordKey)),
    },
    '/complaints': { shared: ['/complaints', '/complaints?road=north'] },
    '/complaints/export': { shared: ['/complaints/export', '/complaints/export?road=north'] },
    '/complaints/[reference]': { private: [`/complaints/${reference}`] },
    '/complaints/[reference]/photos/[photoIndex]': { private: [`/complaints/${reference}/photos/0`] },
    '/staff': { private: ['/staff'] },
    '/staff/new': { private: ['/staff/new'] },
    '/staff/[staffId]': { private: [`/staff/${staffId}`] },
    '/tariffs': { shared: ['/tariffs'] },
    '/tariffs/[roadId]': { private: ['/tariffs/north'] },
  };
}

function listActionSamples(reference: string, staffId: string): Record<string, ActionFields[]> {
  const account = {
    staffId,
    name: 'Eko',
    email: 'eko@lajur.test',
    password: 'a long enough password',
    access: 'administrator',
  };
  const tariffVersion = { roadId: 'north', effectiveFrom: '2025-01-01', originalDate: '2025-01-01' };
  const liveItem = getRecordFields('liveItems');
  return {
    saveRecord: [
      ...EDITOR_KINDS.map(getRecordFields),
      { ...liveItem, recordKey: '', version: '', text: 'A new item on the road of alpha' },
      { ...getRecordFields('roads'), operatorId: 'beta' },
    ],
    endLiveItem: [liveItem],
    submitComplaintTransition: [{ reference, forcedStatus: 'answered', reply: 'Sudah diperbaiki.' }],
    submitImport: [{ files: new File(['id,name,call_centre\nalpha,Alpha Tol,133'], 'operators.csv') }],
    saveTariffVersion: [tariffVersion],
    withdrawTariffVersion: [tariffVersion],
    removeRecord: EDITOR_KINDS.map(getRecordFields),
    addStaffAccount: [account],
    updateStaffAccount: [account],
    resetAccountPassword: [account],
    setAccountDisabled: [{ staffId, isDisabled: 'true' }],
  };
}

async function seedTwoOperators(pool: Pool): Promise<void> {
  await publishTestChanges(pool, toUpserts(MINIMAL_CONTENT));
  for (const login of [STAFF_LOGINS.administrator, OTHER_OPERATOR_LOGIN]) await addStaff(pool, 'test', login);
}

export async function startTargetService(): Promise<TargetService> {
  const service = await startProductionService(seedTwoOperators);
  const submission = buildSubmission();
  const response = await postComplaint(service.url, submission, [await createImage().jpeg().toBuffer()]);
  const { reference } = await response.json();
  const { id: staffId } = (await listStaff(service.pool)).find(({ operatorId }) => operatorId === 'beta');
  const { liveItems, callCentres, restAreas } = MINIMAL_CONTENT;
  const routeSamples = listRouteSamples(reference, staffId);
  const paths = Object.values(routeSamples).flatMap((samples) => Object.values(samples).flat());
  return {
    service,
    routeSamples,
    pagePaths: paths.filter((path) => !/\/(export|photos)/.test(path)),
    actionSamples: listActionSamples(reference, staffId),
    privateTexts: [
      reference,
      submission.description,
      submission.contactPhone,
      STAFF_LOGINS.administrator.email,
      liveItems[0].text,
      callCentres[0].label,
      restAreas[0].name,
    ],
  };
}
