/** The roadside kilometre plate: green for a place on the road, blue for a rest area. */
import { formatDecimal } from '@lajur/core/formats';
import type { Language } from '@lajur/core/formats';
import type { Direction } from '@lajur/core/schemas';
import type { ReactNode } from 'react';
import { mergeClasses } from '@/lib/classNames';

interface KmPlateProps {
  kmMarker: number;
  language: Language;
  direction?: Direction;
  isRestArea?: boolean;
}

export function KmPlate({ kmMarker, language, direction = 'both', isRestArea }: KmPlateProps): ReactNode {
  return (
    <span
      className={mergeClasses(
        'inline-flex min-w-17 shrink-0 flex-col items-center rounded-lg border border-plate-foreground/70 px-1.5 py-1 text-sm/tight font-bold whitespace-nowrap text-plate-foreground',
        isRestArea ? 'bg-plate-rest-area' : 'bg-plate-road',
      )}
    >
      <span className="text-xs/tight">KM </span>
      {formatDecimal(kmMarker, language)}
      {direction !== 'both' && ` ${direction}`}
    </span>
  );
}
