/** An article's page. The saved summary is shown while it loads and after a load error. */
import { isHttpsUrl } from '@lajur/core/formats';
import type { NewsItem } from '@lajur/core/schemas';
import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { READ_TIMEOUT_MS } from '@/constants/timing';
import { useIsConnected } from '@/lib/hooks/useDeviceState';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAdapters } from '@/lib/runtime/context';
import { ArticleSummary } from './ArticleSummary';

/** A page's text arrives well before its images, which may never load on a weak signal. */
const READABLE_PROGRESS = 0.3;

function ArticlePage({ article, onError }: { article: NewsItem; onError: () => void }): ReactElement {
  const { t } = useTranslation();
  const { ArticleView } = useAdapters();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [isReadable, setIsReadable] = useState(false);

  useEffect(() => {
    if (isReadable) return undefined;
    const timer = setTimeout(onError, READ_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReadable, onError]);

  function handleProgress(fraction: number): void {
    if (fraction >= READABLE_PROGRESS) setIsReadable(true);
  }

  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <ArticleView url={article.url} onProgress={handleProgress} onError={onError} />
      {!isReadable && (
        <View className="absolute inset-0 bg-background">
          <ArticleSummary article={article}>
            <ActivityIndicator color={palette.accent} aria-label={t('common.loading')} />
          </ArticleSummary>
        </View>
      )}
    </View>
  );
}

export function ArticleReader({ article }: { article: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  // Only the initial value: a page that has loaded stays when the signal is lost.
  const [hasFailed, setHasFailed] = useState(!isConnected);
  const handleError = useCallback(() => setHasFailed(true), []);

  if (!isHttpsUrl(article.url)) {
    return (
      <ArticleSummary article={article}>
        <Notice tone="warning" message={t('news.unsafeUrl')} />
      </ArticleSummary>
    );
  }
  if (!hasFailed) return <ArticlePage article={article} onError={handleError} />;
  return (
    <ArticleSummary article={article}>
      <Notice tone="warning" message={t(isConnected ? 'news.loadFailed' : 'news.offline')} />
      <Button label={t('common.retry')} icon="refresh" onPress={() => setHasFailed(false)} />
    </ArticleSummary>
  );
}
