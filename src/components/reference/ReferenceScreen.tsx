import { groups } from 'd3-array';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState } from 'react';
import { EmptyState, IconButton, Row, Screen, TextField } from '@/components';
import { ARTICLES, createSearch, type SearchResults } from '@/src/libs/reference';
import { ArticleList } from './ArticleList';
import { FieldList } from './FieldList';

const contents = groups(ARTICLES, ({ group }) => group);

function Results({ isByteQuery, fields, articles }: SearchResults) {
  if (fields.length + articles.length === 0) {
    return (
      <EmptyState
        title="Nothing found"
        message="Try fewer words, a field name such as “offset”, or a byte number such as 189."
      />
    );
  }
  return (
    <>
      {isByteQuery && <FieldList fields={fields} />}
      <ArticleList label="Articles" articles={articles} />
      {!isByteQuery && <FieldList fields={fields} />}
    </>
  );
}

export function ReferenceScreen() {
  const [search] = useState(createSearch);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  return (
    <Screen>
      <Row gap="xs">
        <TextField
          label="Search the reference"
          hideLabel
          grow
          keypad="search"
          icon={Search}
          placeholder="Topic, field or byte number"
          value={typed}
          onChangeText={setTyped}
        />
        {typed !== '' && <IconButton icon={X} label="Clear search" onPress={() => setTyped('')} />}
      </Row>
      {query ? (
        <Results {...search(query)} />
      ) : (
        contents.map(([group, articles]) => <ArticleList key={group} label={group} articles={articles} />)
      )}
    </Screen>
  );
}
