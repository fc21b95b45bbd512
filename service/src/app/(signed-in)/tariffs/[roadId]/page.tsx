/** One road's tariff matrix, at the version that `?version=` selects. */
import { Fence } from 'lucide-react';
import Link from 'next/link';
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { getDisplayContext } from '@/components/editor/displayContext';
import { ImportDecreeButton } from '@/components/tariffs/ImportDecreeButton';
import { tariffMessages } from '@/components/tariffs/messages';
import { UnpricedPairsAlert } from '@/components/tariffs/UnpricedPairsAlert';
import { VersionBar } from '@/components/tariffs/VersionBar';
import { VersionForm } from '@/components/tariffs/VersionForm';
import { NEW_VERSION } from '@/components/tariffs/versionLinks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireStaff } from '@/lib/auth/access';
import { scopeContent } from '@/lib/auth/scope';
import { createTitleMetadata } from '@/lib/i18n/server';
import { listGroupRoads } from '@/lib/import/tariffs/flatTariffs';
import { getContent } from '@/lib/runtime';
import { buildHref, readQuery } from '@/lib/searchParams';
import type { QueryPageProps } from '@/lib/searchParams';
import { buildTariffMatrix, getTollNetwork } from '@/lib/tariffs/tariffMatrix';
import { listUnpricedPairs } from '@/lib/tariffs/tariffStatus';
import { listRoadTariffs, listVersions } from '@/lib/tariffs/tariffVersions';
import type { VersionSummary } from '@/lib/tariffs/tariffVersions';

interface RoadTariffPageProps extends QueryPageProps {
  params: Promise<{ roadId: string }>;
}

export const generateMetadata = createTitleMetadata(tariffMessages);

/** Defaults to the newest version in force. Returns null for a new version. */
function selectVersionDate(versions: VersionSummary[], requestedVersion: string | undefined): string | null {
  if (requestedVersion === NEW_VERSION) return null;
  const version =
    versions.find(({ effectiveFrom }) => effectiveFrom === requestedVersion) ??
    versions.find(({ status }) => status !== 'future') ??
    versions.at(-1);
  return version?.effectiveFrom ?? null;
}

export default async function RoadTariffPage({
  params,
  searchParams,
}: RoadTariffPageProps): Promise<ReactNode> {
  const staff = await requireStaff();
  const { roadId } = await params;
  const content = await getContent();
  const road = scopeContent(staff, content).roads.find(({ id }) => id === roadId) ?? notFound();

  const { language, nowMs } = await getDisplayContext();
  const messages = tariffMessages[language];
  const versions = listVersions(road, listRoadTariffs(content, road), nowMs);
  const effectiveFrom = selectVersionDate(versions, (await readQuery(searchParams)).version);
  const matrix = buildTariffMatrix(content, road, effectiveFrom);
  const otherRoadNames = listGroupRoads(content.roads, road).flatMap(({ id, name }) =>
    id === roadId ? [] : name,
  );

  return (
    <>
      <PageHeader
        title={road.name}
        description={otherRoadNames.length > 0 ? messages.sharedWith(otherRoadNames.join(', ')) : undefined}
        back={{ href: '/tariffs', label: messages.title }}
      >
        <ImportDecreeButton roadId={roadId} />
      </PageHeader>
      {matrix.gates.length > 0 ? (
        <>
          <VersionBar roadId={roadId} versions={versions} selectedVersion={effectiveFrom ?? NEW_VERSION} />
          <UnpricedPairsAlert pairs={listUnpricedPairs(getTollNetwork(content), road, nowMs)} />
          <VersionForm
            key={effectiveFrom}
            {...{ roadId, effectiveFrom, matrix }}
            isFlat={Boolean(road.fareGroup)}
          />
        </>
      ) : (
        <Card>
          <EmptyNotice icon={Fence} title={messages.noGates} description={messages.noGatesHelp}>
            <Button asChild>
              <Link href={buildHref('/gates/new', { road: roadId })}>{messages.addGate}</Link>
            </Button>
          </EmptyNotice>
        </Card>
      )}
    </>
  );
}
