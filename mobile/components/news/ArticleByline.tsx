/** An article's publisher and age. */
import type { NewsItem } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatAge } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { getPublisherHost } from '@/lib/news/getPublisherHost';

export function ArticleByline({ article }: { article: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const age = formatAge(Date.parse(article.publishedAt), useNowMs(), t);
  const host = getPublisherHost(article.url);
  return (
    <Text variant="caption" tone="muted">
      {host ? `${host} · ${age}` : age}
    </Text>
  );
}
