/** The saved part of an article, shown while its page is not. `children` show the reason. */
import type { NewsItem } from '@lajur/core/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { ArticleByline } from './ArticleByline';
import { ArticleImage } from './ArticleImage';

export function ArticleSummary({
  article,
  children,
}: PropsWithChildren<{ article: NewsItem }>): ReactElement {
  return (
    <ScrollBody>
      {article.imageUrl !== '' && <ArticleImage url={article.imageUrl} className="h-44 rounded-card" />}
      <Text variant="title" role="heading" aria-level={2}>
        {article.title}
      </Text>
      <ArticleByline article={article} />
      {article.summary !== '' && <Text>{article.summary}</Text>}
      {children}
    </ScrollBody>
  );
}
