export { ArticleListScreen as default } from '@/components/news/ArticleListScreen';
