/** Describes a plan's problems in English, one a line, for the command line. */
import { formatLocation, formatProblem } from './problemMessages';
import type { ImportPlan, NamedKind, Problem, UnknownName } from './types';

const KIND_NOUNS: Record<NamedKind, string> = { operators: 'operator', roads: 'road', gates: 'gate' };

function describeProblem(severity: string, problem: Problem): string {
  return `${severity}: ${formatLocation(problem, 'en')}: ${formatProblem(problem, 'en')}`;
}

function describeUnknownName(unknownName: UnknownName): string[] {
  const { kind, name, roadId, suggestions } = unknownName;
  const subject = `unknown ${KIND_NOUNS[kind]} "${name}"${roadId ? ` on road ${roadId}` : ''}`;
  const advice = suggestions.length ? 'Did you mean:' : `Add it first, or pass --match "${name}=<id>".`;
  return [
    `error: ${formatLocation(unknownName, 'en')}: ${subject}. ${advice}`,
    ...suggestions.map(({ id, label }) => `    ${label}: --match "${name}=${id}"`),
  ];
}

export function describeErrors(plan: ImportPlan): string[] {
  return [
    ...plan.errors.map((problem) => describeProblem('error', problem)),
    ...plan.unknownNames.flatMap(describeUnknownName),
  ];
}

export function describeWarnings(plan: ImportPlan): string[] {
  return plan.warnings.map((problem) => describeProblem('warning', problem));
}
