/** Connects the JSON readers to an import's draft, names and problem log. */
import { buildContent } from './draft';
import { readJsonDocument } from './json';
import { NameResolver } from './nameResolver';
import type { JsonSource } from './readSources';
import { stageFields } from './staging';
import type { ImportContext } from './staging';

export function readJsonSource({ file, document }: JsonSource, context: ImportContext): void {
  const { draft, log, options } = context;
  const resolver = new NameResolver(context);
  readJsonDocument(document, {
    content: buildContent((kind) => draft.listRecords(kind)),
    options,
    resolveRoad: (name, item) => resolver.resolveName({ kind: 'roads', name, location: { file, item } }),
    stageRecord: (kind, record, item) => stageFields(context, kind, record, { file, item }),
    addError: (code, values, item) => log.addError({ file, item }, code, values),
    addWarning: (code, values, item) => log.addWarning({ file, item }, code, values),
  });
}
