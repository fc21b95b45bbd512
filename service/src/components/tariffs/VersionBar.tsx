/** Links to a road's tariff versions. */
import { Plus } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import type { Tone } from '@/components/ui/tones';
import { formatCalendarDate } from '@/lib/i18n/dates';
import { getLanguage } from '@/lib/i18n/server';
import type { VersionStatus, VersionSummary } from '@/lib/tariffs/tariffVersions';
import { tariffMessages } from './messages';
import { getVersionHref, NEW_VERSION } from './versionLinks';

const STATUS_TONES: Record<VersionStatus, Tone> = {
  future: 'info',
  current: 'success',
  partial: 'success',
  past: 'neutral',
};

interface VersionBarProps {
  roadId: string;
  versions: VersionSummary[];
  selectedVersion: string;
}

export async function VersionBar({ roadId, versions, selectedVersion }: VersionBarProps): Promise<ReactNode> {
  const language = await getLanguage();
  const messages = tariffMessages[language];

  function renderLink(version: string, content: ReactNode): ReactNode {
    return (
      <Button
        key={version}
        asChild
        variant="outline"
        className="aria-[current=page]:border-accent aria-[current=page]:ring aria-[current=page]:ring-accent"
      >
        <Link
          href={getVersionHref(roadId, version)}
          prefetch={false}
          aria-current={version === selectedVersion && 'page'}
        >
          {content}
        </Link>
      </Button>
    );
  }

  return (
    <nav aria-label={messages.versions} className="flex flex-wrap gap-2">
      {renderLink(
        NEW_VERSION,
        <>
          <Plus />
          {messages.newVersion}
        </>,
      )}
      {versions.map(({ effectiveFrom, status }) =>
        renderLink(
          effectiveFrom,
          <>
            {formatCalendarDate(effectiveFrom, language)}
            <Badge tone={STATUS_TONES[status]}>{messages.statuses[status]}</Badge>
          </>,
        ),
      )}
    </nav>
  );
}
