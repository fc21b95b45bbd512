/** A live item's severity as a coloured label. */
import type { Severity } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { SEVERITY_TONES } from '@/constants/live';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`live.severities.${severity}`)} tone={SEVERITY_TONES[severity]} />;
}
