/** `lajur fare`: the fare that the app shows for two gates, from the published content. */
import { listRoutes, getPlaceId, priceRoute, quoteFare, searchGates, toMiddayMs } from '@lajur/core/fares';
import { buildTollNetwork, groupBy, packReference } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import type { Gate } from '@lajur/core/schemas';
import type { Command } from 'commander';
import { loadContent } from '../lib/db/content';
import { findSimilar, normalizeName } from '../lib/import/names';
import { describeMissingFare, formatFareText, toFareJson } from './fareOutput';
import { runWithDatabase } from './database';
import { parseDateArgument } from './dateArgument';

const MAX_SUGGESTION_COUNT = 8;
const MIN_SUGGESTION_SIMILARITY = 0.7;

interface FareOptions {
  date?: string;
  json?: boolean;
}

function formatCandidates(network: TollNetwork, gates: readonly Gate[]): string {
  return gates
    .map((gate) => `\n  ${gate.id}  (${gate.name}, ${network.roadsById.get(gate.roadId)?.name})`)
    .join('');
}

/** An id takes precedence over a name, a name over an alias, and a toll gate over a junction. */
function listMatchingGates(network: TollNetwork, text: string): Gate[] {
  const expectedName = normalizeName(text);
  const isMatch = (name: string): boolean => normalizeName(name) === expectedName;
  const matchesByPrecedence = [
    network.gates.filter((gate) => gate.id === text),
    network.gates.filter((gate) => isMatch(gate.name) && gate.placement !== 'junction'),
    network.gates.filter((gate) => gate.aliases?.some(isMatch) && gate.placement !== 'junction'),
    network.gates.filter((gate) => isMatch(gate.name) || gate.aliases?.some(isMatch)),
  ];
  return matchesByPrecedence.find((gates) => gates.length > 0) ?? [];
}

function resolveGateId(network: TollNetwork, text: string): string {
  const matches = listMatchingGates(network, text);
  if (groupBy(matches, (gate) => getPlaceId(network, gate.id)).size > 1) {
    throw new Error(
      `"${text}" matches several gates. Give one of these ids:${formatCandidates(network, matches)}`,
    );
  }
  if (matches[0]) return matches[0].id;
  const similarGates = new Set([
    ...searchGates(network, text),
    ...findSimilar(text, network.gates, MIN_SUGGESTION_SIMILARITY),
  ]);
  const suggestions = formatCandidates(network, [...similarGates].slice(0, MAX_SUGGESTION_COUNT));
  throw new Error(
    `No gate has the id, name or alias "${text}".${suggestions && ` Similar gates:${suggestions}`}`,
  );
}

async function printFare(entry: string, exit: string, options: FareOptions): Promise<void> {
  const network = buildTollNetwork(packReference(await runWithDatabase(loadContent)));
  const nowMs = options.date ? toMiddayMs(options.date) : Date.now();
  const request = {
    entryGateId: resolveGateId(network, entry),
    exitGateId: resolveGateId(network, exit),
    nowMs,
  };
  const quote = quoteFare(network, request);
  if (quote.status === 'same_gate') throw new Error('The entry and exit gates must differ.');

  const fares = listRoutes(network, request).map((route) => priceRoute(network, route, nowMs));
  if (options.json) console.log(JSON.stringify(toFareJson(quote, fares), null, 2));
  else if (fares.length > 0) console.log(formatFareText(fares));
  if (quote.status !== 'priced') throw new Error(describeMissingFare(quote));
}

export function registerFareCommand(program: Command): void {
  program
    .command('fare')
    .description('print the estimated fare between two gates for all five classes')
    .argument('<entry>', "the entry gate's id, name or alias")
    .argument('<exit>', "the exit gate's id, name or alias")
    .option(
      '--date <date>',
      "use the tariffs of this date, such as 2026-03-20 (default: today in each road's time zone)",
      parseDateArgument,
    )
    .option('--json', 'print totals, sections and alternatives as JSON')
    .action(printFare);
}
