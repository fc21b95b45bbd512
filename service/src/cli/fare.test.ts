import { afterAll, describe, expect, it } from 'vitest';
import { defineReference } from '../../../dev/testing/fareNetworks';
import { runLajur } from '../../../dev/testing/runLajur';
import { createTestDatabase, publishTestChanges } from '../../../dev/testing/testDatabase';
import { toUpserts } from '../lib/db/publish';

const reference = defineReference([
  {
    id: 'west',
    gates: [
      ['entry', 0, { name: 'Jakarta IC', aliases: ['Halim'] }],
      ['w', 5, { name: 'Waru' }],
      ['split', 20],
    ],
    tariffs: [
      ['entry', 'split', { I: 1000, II: 1500 }],
      ['entry', 'split', { I: 9000 }, { effectiveFrom: '2099-01-01' }],
    ],
  },
  {
    id: 'city',
    gates: [
      ['c1', 0, { links: ['split'] }],
      ['c2', 30, { links: ['merge'] }],
    ],
    tariffs: [['c1', 'c2', 11_000]],
  },
  {
    id: 'ring',
    gates: [
      ['r1', 0, { links: ['split'] }],
      ['r2', 40, { links: ['merge'] }],
    ],
    tariffs: [['r1', 'r2', 17_000]],
  },
  {
    id: 'east',
    gates: [
      ['merge', 0],
      ['exit', 20, { name: 'Waru' }],
    ],
    tariffs: [['merge', 'exit', 500]],
  },
]);

const database = await createTestDatabase();
afterAll(database.drop);
await publishTestChanges(database.pool, toUpserts(reference));

function runFare(...commandArguments) {
  return runLajur(database.url, 'fare', ...commandArguments);
}

describe.concurrent('lajur fare', () => {
  it.each(['halim', 'GT Jakarta IC'])('prints the totals for the gate "%s"', async (entry) => {
    const { stdout } = await runFare(entry, 'exit');
    expect(stdout).toMatch(/^Estimated total +Rp 12\.500 +Rp 13\.000 +- +- +-$/m);
  });

  it('lists totals, sections and alternatives with --json', async () => {
    const { stdout } = await runFare('Jakarta IC', 'exit', '--json');
    expect(JSON.parse(stdout)).toMatchObject({
      totals: { I: 12_500, II: 13_000, III: null, IV: null, V: null },
      sections: [{ roadId: 'west' }, { roadId: 'city', amounts: { I: 11_000 } }, { roadId: 'east' }],
      alternatives: [{ totals: { I: 18_500 }, via: ['ring'], sections: [{}, { roadId: 'ring' }, {}] }],
    });
  });

  it.each(['2099-01-01', '1 Januari 2099'])('uses the tariffs of --date %s', async (date) => {
    const { stdout } = await runFare('entry', 'split', '--date', date, '--json');
    expect(JSON.parse(stdout).totals.I).toBe(9000);
  });

  it.each([
    [
      'a name of several gates',
      ['entry', 'Waru'],
      /several gates[^]*exit +\(Waru, east\)[^]*w +\(Waru, west\)/,
    ],
    ['an unknown name', ['Jakarta', 'exit'], /No gate has.*\n +entry +\(Jakarta IC, west\)/],
    ['a misspelt name', ['Jakrata IC', 'exit'], /Similar gates:\n +entry /],
    ['one gate twice', ['entry', 'Halim'], /must differ/],
    ['a pair without a fare', ['split', 'entry'], /No fare found for this pair.*west: split → Jakarta IC/],
    ['an impossible date', ['entry', 'exit', '--date', '2026-02-30'], /Expected a date/],
  ])('refuses %s', async (_, commandArguments, expectedError) => {
    expect(await runFare(...commandArguments)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(expectedError),
    });
  });
});
