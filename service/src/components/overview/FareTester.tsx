/** Prices the trip in the page's query string with the app's own fare rules. */
import { listSelectableGates, quoteFare, searchGates, toMiddayMs } from '@lajur/core/fares';
import { toZonedDate } from '@lajur/core/formats';
import type { TollNetwork } from '@lajur/core/network';
import { dateSchema } from '@lajur/core/schemas';
import { Calculator } from 'lucide-react';
import Form from 'next/form';
import type { ReactNode } from 'react';
import { getDisplayContext } from '@/components/editor/displayContext';
import { listGateOptions } from '@/components/editor/referenceOptions';
import { TextField } from '@/components/forms/Fields';
import { Alert } from '@/components/ui/Alert';
import { Button } from '@/components/ui/Button';
import { Card, CardContent, CardHeader } from '@/components/ui/Card';
import type { SelectOption } from '@/components/ui/Input';
import { listMatches } from '@/lib/import/nameResolver';
import { getContent } from '@/lib/runtime';
import type { Query } from '@/lib/searchParams';
import { getTollNetwork } from '@/lib/tariffs/tariffMatrix';
import { FareTestResult } from './FareTestResult';
import { overviewMessages } from './messages';

const GATE_LIST_ID = 'fare-tester-gates';

/** Accepts a suggestion's label, or typed text that fits exactly one gate. */
function findGateId(network: TollNetwork, options: SelectOption[], text: string): string | undefined {
  const option = options.find(({ label }) => label === text);
  const candidates = [listMatches(text, listSelectableGates(network)), searchGates(network, text)];
  return option?.value ?? candidates.find((gates) => gates.length === 1)?.[0]?.id;
}

export async function FareTester({ query }: { query: Query }): Promise<ReactNode> {
  const { language, nowMs } = await getDisplayContext();
  const messages = overviewMessages[language];
  const network = getTollNetwork(await getContent());
  const options = listGateOptions({ ...network, gates: [...listSelectableGates(network)] });
  const { entry = '', exit = '' } = query;
  const date = dateSchema.safeParse(query.date).data ?? toZonedDate(nowMs);

  function renderResult(): ReactNode {
    if (!entry || !exit) return <Alert tone="danger" title={messages.failures.unknown_gate} />;
    const entryGateId = findGateId(network, options, entry);
    const exitGateId = findGateId(network, options, exit);
    if (!entryGateId || !exitGateId)
      return <Alert tone="danger" title={messages.unknownGate(entryGateId ? exit : entry)} />;
    return (
      <FareTestResult
        quote={quoteFare(network, { entryGateId, exitGateId, nowMs: toMiddayMs(date) })}
        language={language}
      />
    );
  }

  return (
    <Card>
      <CardHeader icon={Calculator} title={messages.tester} description={messages.testerHelp} />
      <CardContent className="flex flex-col gap-4">
        <Form action="/" scroll={false} prefetch={false} className="grid-fit-44 items-end gap-3">
          {(['entry', 'exit'] as const).map((name) => (
            <TextField
              key={`${name} ${query[name]}`}
              name={name}
              label={messages[name]}
              defaultValue={query[name]}
              list={GATE_LIST_ID}
              autoComplete="off"
            />
          ))}
          <TextField key={date} type="date" name="date" label={messages.date} defaultValue={date} />
          <Button type="submit">{messages.calculate}</Button>
          <datalist id={GATE_LIST_ID}>
            {options.map(({ value, label }) => (
              <option key={value} value={label} />
            ))}
          </datalist>
        </Form>
        {'entry' in query && renderResult()}
      </CardContent>
    </Card>
  );
}
