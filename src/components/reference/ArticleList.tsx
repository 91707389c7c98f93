import { ListRow, Panel } from '@/components';
import type { Article } from '@/src/libs/reference';
import { openArticle } from './openArticle';

export function ArticleList({ label, articles }: { label: string; articles: Article[] }) {
  if (articles.length === 0) return null;
  return (
    <Panel label={label}>
      {articles.map(({ id, title, summary }) => (
        <ListRow key={id} title={title} detail={summary} onPress={() => openArticle(id)} />
      ))}
    </Panel>
  );
}
