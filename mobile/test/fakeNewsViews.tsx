/** Stand-ins whose props a test can read, and on which it can fire `progress` and `error`. */
import { View } from 'react-native';
import type { ArticleViewProps, RemoteImageProps } from '@/lib/news/newsAdapters';

export const fakeNewsViews = {
  ArticleView: (props: ArticleViewProps) => <View testID="article-view" {...props} />,
  RemoteImage: (props: RemoteImageProps) => <View testID="remote-image" {...props} />,
};
