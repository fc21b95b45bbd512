/** About: the version, what is stored and sent, and where the data comes from. */
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import appIcon from '@/assets/icon.png';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineStrip } from '@/components/ui/OfflineStrip';
import { SavedDataCard } from '@/components/ui/SavedDataCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { version } from '@/package.json';

const ICON_STYLE = { width: 72, height: 72, borderRadius: 16, marginBottom: 8 };

const PRIVACY_TOPICS = [
  { key: 'account', icon: 'incognito' },
  { key: 'stored', icon: 'cellphone-lock' },
  { key: 'sent', icon: 'send' },
  { key: 'location', icon: 'crosshairs-gps' },
  { key: 'requests', icon: 'web' },
] as const;

const SOURCE_KEYS = ['roads', 'javaFares', 'pressFares', 'gates', 'restAreas', 'feeds', 'weather'] as const;

function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center py-3">
      <Image source={appIcon} style={ICON_STYLE} aria-hidden />
      <Text variant="amount">{t('home.appName')}</Text>
      <Text tone="muted" className="text-center">
        {t('home.tagline')}
      </Text>
      <Text variant="caption" tone="muted" selectable>
        {t('about.version', { version })}
      </Text>
    </View>
  );
}

function PrivacyCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {PRIVACY_TOPICS.map(({ key, icon }, index) => (
        <ListRow
          key={key}
          leading={<TintedIcon name={icon} />}
          title={t(`about.privacy.${key}.title`)}
          subtitle={t(`about.privacy.${key}.text`, { retentionDays: COMPLAINT_LIMITS.retentionDays })}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}

function SourcesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {SOURCE_KEYS.map((key, index) => (
        <ListRow
          key={key}
          title={t(`about.sources.${key}.title`)}
          subtitle={t(`about.sources.${key}.text`)}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}

export function AboutLajurScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.links.about.title')} testID="about-screen">
      <OfflineStrip state={useReference()} />
      <ScrollBody>
        <AppIdentity />
        <SavedDataCard />
        <GroupLabel label={t('about.privacyHeading')} />
        <PrivacyCard />
        <GroupLabel label={t('about.sourcesHeading')} />
        <SourcesCard />
        <Text variant="caption" tone="muted">
          {t('about.disclaimer')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
