/** News: the articles, newest first. */
import type { NewsItem } from '@lajur/core/schemas';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { CardGap } from '@/components/ui/CardGap';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useNewsQuery } from '@/lib/offline/feedQueries';
import { ArticleCard } from './ArticleCard';

function sortNewestFirst(articles: readonly NewsItem[]): NewsItem[] {
  return [...articles].sort((left, right) => Date.parse(right.publishedAt) - Date.parse(left.publishedAt));
}

function renderArticle({ item, index }: { item: NewsItem; index: number }): ReactElement {
  return <ArticleCard article={item} isLead={index === 0 && item.imageUrl !== ''} />;
}

interface ArticleListProps {
  articles: readonly NewsItem[];
  onRefresh: () => Promise<unknown>;
}

function ArticleList({ articles, onRefresh }: ArticleListProps): ReactElement {
  const { t } = useTranslation();
  const sortedArticles = useMemo(() => sortNewestFirst(articles), [articles]);
  return (
    <FlashList
      {...useScrollProps(onRefresh)}
      data={sortedArticles}
      keyExtractor={(article) => article.id}
      renderItem={renderArticle}
      ItemSeparatorComponent={CardGap}
      // Otherwise the refresh on open would insert new articles above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <EmptyState icon="newspaper-variant-outline" title={t('news.empty')} hint={t('news.emptyHint')} />
      }
    />
  );
}

export function ArticleListScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useNewsQuery();
  return (
    <Screen title={t('home.sections.news')} testID="news-screen" actions={<RefreshButton state={state} />}>
      <ContentBoundary state={state}>
        {(articles) => <ArticleList articles={articles} onRefresh={state.refresh} />}
      </ContentBoundary>
    </Screen>
  );
}
