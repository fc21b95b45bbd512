import type { Content } from '@lajur/core/schemas';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import {
  buildTariff,
  EMPTY_CONTENT,
  IMPORT_CONTENT,
  planFiles,
  toImportFile,
} from '../../../../dev/testing/importFixtures';
import { buildLiveItem, MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { toChangedContent } from './draft';
import { exportContent } from './exportContent';

const specialCharacterTexts = fc
  .array(fc.constantFrom(...'=+-@\'",;|\\\t\r\n a1–é🚗'), { minLength: 1, maxLength: 12 })
  .map((characters) => characters.join('').trim())
  .filter(Boolean);

function buildContentWithText(text: string): Content {
  return {
    ...MINIMAL_CONTENT,
    gates: MINIMAL_CONTENT.gates.map((gate) => ({ ...gate, name: text, aliases: [text, `${text}x`] })),
    liveItems: [buildLiveItem({ text })],
  };
}

async function reimportContent(content: Content) {
  const files = exportContent(content).map(({ name, text }) => toImportFile(name, text));
  return toChangedContent((await planFiles(files, {}, EMPTY_CONTENT)).changes);
}

test('every kind survives an export and import, whatever its text holds', async () => {
  await fc.assert(
    fc.asyncProperty(specialCharacterTexts, async (text) => {
      expect(await reimportContent(buildContentWithText(text))).toEqual(buildContentWithText(text));
    }),
    { examples: [['-'], ['–'], ["'=1"]] },
  );
});

test('a pair keeps which of its classes are approximate', async () => {
  const tariffs = [buildTariff(), buildTariff({ class: 'II', amountIdr: 30_000, approximate: true })];
  expect(new Set((await reimportContent({ ...IMPORT_CONTENT, tariffs })).tariffs)).toEqual(new Set(tariffs));
});

test('no exported text starts like a formula', () => {
  fc.assert(
    fc.property(specialCharacterTexts, (text) => {
      const cells = exportContent(buildContentWithText(text))
        .filter(({ name }) => name.endsWith('.csv'))
        .flatMap((file) => Papa.parse<string[]>(file.text, { delimiter: ',', newline: '\n' }).data.flat());
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell) && Number.isNaN(Number(cell)))).toEqual([]);
    }),
  );
});
