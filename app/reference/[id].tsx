export { ArticleScreen as default } from '@/src/components/reference';
