/** A tested trip's total and sections, for all five classes. */
import type { FareQuote, FareSection } from '@lajur/core/fares';
import { formatDistance } from '@lajur/core/formats';
import type { Language } from '@lajur/core/formats';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { formatPrice } from '@/components/tariffs/formatPrice';
import { tariffMessages } from '@/components/tariffs/messages';
import { Alert } from '@/components/ui/Alert';
import { formatCalendarDate } from '@/lib/i18n/dates';
import { buildHref } from '@/lib/searchParams';
import { formatCellAmount } from '@/lib/tariffs/matrixCells';
import { overviewMessages } from './messages';

function SectionRow({
  section: { leg, prices },
  language,
}: {
  section: FareSection;
  language: Language;
}): ReactNode {
  const messages = overviewMessages[language];
  const price = Object.values(prices).find(Boolean);
  const version = price?.effectiveFrom ?? undefined;
  return (
    <li className="py-3 text-sm last:pb-0">
      <Link
        href={buildHref(`/tariffs/${leg.road.id}`, { version })}
        prefetch={false}
        className="font-semibold text-accent hover:underline"
      >
        {leg.road.name}
      </Link>
      <p className="text-muted-foreground">
        {leg.fromGate.name} → {leg.toGate.name} ·{' '}
        {version && messages.tariffOf(formatCalendarDate(version, language))}
        {price && !version && messages.included}
        {!price && <span className="font-semibold text-danger">{messages.noFare}</span>}
      </p>
      {version && (
        <dl className="mt-1 flex flex-wrap gap-x-4 tabular-nums">
          {Object.entries(prices).map(([vehicleClass, classPrice]) => (
            <div key={vehicleClass} className="flex gap-1.5">
              <dt className="text-muted-foreground">{vehicleClass}</dt>
              <dd>{classPrice ? formatCellAmount(classPrice) : '–'}</dd>
            </div>
          ))}
        </dl>
      )}
    </li>
  );
}

export function FareTestResult({ quote, language }: { quote: FareQuote; language: Language }): ReactNode {
  const messages = overviewMessages[language];
  const { status, route, totals, sections } = quote;
  return (
    <>
      {route && (
        <h3 className="font-semibold">
          {route.entryGate.name} → {route.exitGate.name}{' '}
          <span className="font-normal text-muted-foreground">
            · {formatDistance(route.distanceKm, language)}
          </span>
        </h3>
      )}
      {status === 'priced' ? (
        <ul aria-label={messages.total} className="flex flex-wrap gap-2">
          {VEHICLE_CLASSES.map((vehicleClass) => {
            const amountIdr = totals[vehicleClass];
            const approximate = sections.some(({ prices }) => prices[vehicleClass]?.approximate);
            return (
              <li
                key={vehicleClass}
                className="flex-1 basis-2/5 rounded-xl bg-muted px-3 py-2 first:basis-full first:bg-primary/15 first:text-2xl"
              >
                <span className="block text-xs text-muted-foreground">
                  {tariffMessages[language].vehicleClass(vehicleClass)}{' '}
                </span>
                <span className="font-bold tabular-nums">
                  {amountIdr === null ? messages.noFare : formatPrice({ amountIdr, approximate })}
                </span>
              </li>
            );
          })}
        </ul>
      ) : (
        <Alert tone="danger" title={messages.failures[status]} />
      )}
      {route && (
        <ol aria-label={messages.sections} className="divide-y border-t">
          {sections.map((section, index) => (
            <SectionRow key={index} section={section} language={language} />
          ))}
        </ol>
      )}
    </>
  );
}
