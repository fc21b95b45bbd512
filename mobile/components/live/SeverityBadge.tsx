/** A live item's severity as a coloured label. */
import type { Severity } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { SEVERITY_TONES } from '@/constants/live';

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`live.severities.${severity}`)} tone={SEVERITY_TONES[severity]} />;
}
