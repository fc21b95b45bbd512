/** News detail: the article named by the `id` parameter. */
import { isHttpsUrl } from '@lajur/core/formats';
import type { NewsItem } from '@lajur/core/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ShareButton } from '@/components/ui/ShareButton';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useNewsQuery } from '@/lib/offline/feedQueries';
import { ArticleReader } from './ArticleReader';

function ShareArticleButton({ article }: { article: NewsItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <ShareButton
      label={t('news.share')}
      errorMessage={t('news.shareFailed')}
      getText={() => `${article.title}\n${article.url}`}
    />
  );
}

function MissingArticle(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState icon="newspaper-remove" title={t('news.missing')}>
        <Button label={t('news.showAll')} variant="secondary" onPress={() => router.dismissTo('/news')} />
      </EmptyState>
    </ScrollBody>
  );
}

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useNewsQuery();
  const article = state.data?.find((item) => item.id === id);
  const actions = article && isHttpsUrl(article.url) && <ShareArticleButton article={article} />;
  return (
    <Screen title={t('home.sections.news')} testID="article-screen" actions={actions}>
      <ContentBoundary state={state}>
        {() => (article ? <ArticleReader key={article.url} article={article} /> : <MissingArticle />)}
      </ContentBoundary>
    </Screen>
  );
}
