/** Shows the simplest tariff table, until a file is chosen. */
import { Sheet } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Card, CardHeader } from '@/components/ui/Card';
import { Table, TableCell, TableHead } from '@/components/ui/Table';
import { importMessages } from './messages';

const EXAMPLE_CELLS = ['Cikopo', 'Palimanan', 'Rp 132.000', 'Rp 217.500', 'Rp 273.000'];

export function ExampleCard(): ReactNode {
  const messages = useMessages(importMessages);
  return (
    <Card>
      <CardHeader icon={Sheet} title={messages.exampleTitle} description={messages.exampleHelp} />
      <Table label={messages.exampleTitle} className="whitespace-nowrap">
        <thead>
          <tr>
            {messages.exampleHeadings.map((heading) => (
              <TableHead key={heading}>{heading}</TableHead>
            ))}
          </tr>
        </thead>
        <tbody>
          <tr>
            {EXAMPLE_CELLS.map((cell) => (
              <TableCell key={cell}>{cell}</TableCell>
            ))}
          </tr>
        </tbody>
      </Table>
    </Card>
  );
}
