/** An article in the list: a large card for the lead story, a thumbnail row for the others. */
import type { NewsItem } from '@lajur/core/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ArticleByline } from './ArticleByline';
import { ArticleImage } from './ArticleImage';

const TITLE_LINE_COUNT = 2;

function LeadStory({ article }: { article: NewsItem }): ReactElement {
  return (
    <>
      <ArticleImage url={article.imageUrl} className="h-44" />
      <View className="gap-1 p-4">
        <Text variant="heading">{article.title}</Text>
        {article.summary !== '' && (
          <Text tone="muted" numberOfLines={3}>
            {article.summary}
          </Text>
        )}
        <ArticleByline article={article} />
      </View>
    </>
  );
}

function ThumbnailStory({ article }: { article: NewsItem }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-3 p-3">
      <ArticleImage url={article.imageUrl} className="h-[72px] w-[72px] rounded-lg" />
      <View className="flex-1 gap-1">
        <Text variant="strong" numberOfLines={Math.ceil(TITLE_LINE_COUNT * fontScale)}>
          {article.title}
        </Text>
        <ArticleByline article={article} />
      </View>
    </View>
  );
}

export function ArticleCard({ article, isLead }: { article: NewsItem; isLead: boolean }): ReactElement {
  return (
    <Card testID="article-card">
      <Pressable
        role="button"
        onPress={() => router.push(`/news/${article.id}`)}
        className="active:bg-raised"
      >
        {isLead ? <LeadStory article={article} /> : <ThumbnailStory article={article} />}
      </Pressable>
    </Card>
  );
}
