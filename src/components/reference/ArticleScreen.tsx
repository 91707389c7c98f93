import { router, Stack, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Button, ErrorState, Screen, space, Text } from '@/components';
import { type Article, findArticle, linkedArticles } from '@/src/libs/reference';
import { ArticleBody } from './ArticleBody';
import { ArticleList } from './ArticleList';

function Page({ article }: { article: Article }) {
  return (
    <>
      <View style={{ gap: space.xs }}>
        <Text role="heading" variant="title">
          {article.title}
        </Text>
        <Text color="inkMuted">{article.summary}</Text>
      </View>
      <ArticleBody markdown={article.body} />
      <ArticleList label="See also" articles={linkedArticles(article)} />
    </>
  );
}

export function ArticleScreen() {
  const article = findArticle(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <Stack.Screen options={{ title: article?.group ?? 'Reference' }} />
      {article ? (
        <Page article={article} />
      ) : (
        <ErrorState title="There is no such article" message="Search the reference for its subject.">
          <Button label="Go to Reference" onPress={() => router.dismissTo('/reference')} />
        </ErrorState>
      )}
    </Screen>
  );
}
