export { ArticleScreen } from './ArticleScreen';
export { ReferenceScreen } from './ReferenceScreen';
