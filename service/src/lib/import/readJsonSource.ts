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
    resolveRoad: (name, itemNumber) =>
      resolver.resolveName({ kind: 'roads', name, location: { file, itemNumber } }),
    stageRecord: (kind, record, itemNumber) => stageFields(context, kind, record, { file, itemNumber }),
    addError: (code, values, itemNumber) => log.addError({ file, itemNumber }, code, values),
    addWarning: (code, values, itemNumber) => log.addWarning({ file, itemNumber }, code, values),
  });
}
