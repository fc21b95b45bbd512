/** Loads `content/` through the import planner, without a database. */
import { fileURLToPath } from 'node:url';
import { addStarterLines } from '@lajur/core/geo';
import type { Content } from '@lajur/core/schemas';
import { buildContent, toChangedContent } from '../../service/src/lib/import/draft';
import { isPublishable, planImport } from '../../service/src/lib/import/planImport';
import { describeErrors } from '../../service/src/lib/import/problemReport';
import { readImportFiles } from '../../service/src/lib/import/readImportFiles';

export const STARTER_CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));

/** Returns the records as the endpoints serve them, so each road has its starter line. */
export async function loadStarterContent(): Promise<Content> {
  const files = await readImportFiles(STARTER_CONTENT_DIRECTORY);
  const plan = await planImport(
    files,
    buildContent(() => []),
    {},
    Date.now(),
  );
  if (!isPublishable(plan)) throw new Error(describeErrors(plan).join('\n'));
  return addStarterLines(toChangedContent(plan.changes));
}
