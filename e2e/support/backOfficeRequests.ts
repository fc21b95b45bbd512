/** Finds the routes and server actions of the built back office, and calls them without its pages. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/runner/processes';

export type ActionFields = Record<string, string | File>;

interface Caller {
  serviceUrl: string;
  /** Request headers, such as a session cookie. */
  headers?: Record<string, string>;
}

async function readManifest<Manifest>(fileName: string): Promise<Manifest> {
  return JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'service/.next', fileName), 'utf8'));
}

/** Returns patterns such as `/staff/[staffId]`, without Next's own error routes. */
export async function listRoutePatterns(): Promise<string[]> {
  const patterns = Object.values(await readManifest<Record<string, string>>('app-path-routes-manifest.json'));
  return patterns.filter((pattern) => !pattern.startsWith('/_'));
}

export async function listActions(): Promise<{ id: string; name: string; pagePath: string }[]> {
  const { node } = await readManifest<{ node: Record<string, { exportedName: string; workers: object }> }>(
    'server/server-reference-manifest.json',
  );
  return Object.entries(node).map(([id, { exportedName, workers }]) => {
    // A worker is a page that uses the action, such as `app/(signed-in)/staff/[staffId]/page`.
    const [worker = ''] = Object.keys(workers);
    return { id, name: exportedName, pagePath: worker.replace(/^app|\/\(.*?\)|[[\]]|\/page$/g, '') };
  });
}

export async function postAction(
  { serviceUrl, headers }: Caller,
  name: string,
  fields: ActionFields,
): Promise<Response> {
  // React's encoding of one FormData argument: its prefixed fields, then the argument list.
  const body = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) body.append(`_1_${fieldName}`, value);
  body.append('0', '["$K1"]');
  const action = (await listActions()).find((candidate) => candidate.name === name);
  if (!action) throw new Error(`The build has no server action named ${name}`);
  return fetch(`${serviceUrl}/admin${action.pagePath}`, {
    method: 'POST',
    body,
    redirect: 'manual',
    headers: { origin: serviceUrl, 'next-action': action.id, ...headers },
  });
}
