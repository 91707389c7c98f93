import { ListRow, Panel, Text } from '@/components';
import type { FieldMatch } from '@/src/libs/reference';
import { openArticle } from './openArticle';

export function FieldList({ fields }: { fields: FieldMatch[] }) {
  if (fields.length === 0) return null;
  return (
    <Panel label="Header fields">
      {fields.map(({ article, bytes, name, storage }) => (
        <ListRow
          key={`${article.id} ${bytes}`}
          title={name}
          detail={`${article.title}: ${storage}`}
          trailing={<Text variant="monoSmall">{bytes}</Text>}
          onPress={() => openArticle(article.id, bytes)}
        />
      ))}
    </Panel>
  );
}
