/** More: the sections that have no tab, and About. */
import { router } from 'expo-router';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { SECTIONS } from '@/constants/sections';
import { useTranslation } from '@/lib/i18n/useTranslation';

const LINKS = [
  ...SECTIONS,
  { key: 'roads', href: '/roads', icon: 'highway', tone: 'success' },
  { key: 'savedTrips', href: '/saved-trips', icon: 'bookmark', tone: 'accent' },
  { key: 'about', href: '/about', icon: 'information', tone: 'muted' },
] as const;

const GROUPS = [
  { key: 'travel', linkKeys: ['restAreas', 'weather', 'roads', 'savedTrips'] },
  { key: 'help', linkKeys: ['callCentre', 'complaints'] },
  { key: 'information', linkKeys: ['news', 'relatedApps', 'about'] },
] as const;

interface LinkRowProps {
  linkKey: (typeof GROUPS)[number]['linkKeys'][number];
  hasDivider: boolean;
}

function LinkRow({ linkKey, hasDivider }: LinkRowProps): ReactElement | undefined {
  const { t } = useTranslation();
  const link = LINKS.find(({ key }) => key === linkKey);
  return (
    link && (
      <ListRow
        leading={<TintedIcon name={link.icon} tone={link.tone} />}
        title={t(`more.links.${linkKey}.title`)}
        subtitle={t(`more.links.${linkKey}.hint`)}
        hasDivider={hasDivider}
        onPress={() => router.navigate(link.href)}
      />
    )
  );
}

export function MoreTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.more')} testID="more-screen">
      <ScrollBody>
        {GROUPS.map(({ key, linkKeys }) => (
          <Fragment key={key}>
            <GroupLabel label={t(`more.groups.${key}`)} />
            <Card>
              {linkKeys.map((linkKey, index) => (
                <LinkRow key={linkKey} linkKey={linkKey} hasDivider={index > 0} />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
