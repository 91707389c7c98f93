import { router, Stack, useLocalSearchParams } from 'expo-router';
import { type ComponentRef, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { Button, ErrorState, Screen, space, Text } from '@/components';
import { type Article, findArticle, linkedArticles } from '@/src/libs/reference';
import { ArticleBody } from './ArticleBody';
import { ArticleList } from './ArticleList';
import { type HostView, SoughtRow } from './TableRow';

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
  const { id, row } = useLocalSearchParams<{ id: string; row?: string }>();
  const article = findArticle(id);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const page = useRef<HostView>(null);
  const hasScrolled = useRef(false);

  // Only once: the row is laid out again on coming back from a link, when the reader has moved on.
  function scrollToRow(view: HostView): void {
    if (hasScrolled.current || !page.current) return;
    hasScrolled.current = true;
    view.measureLayout(page.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y - space.xl, animated: false }),
    );
  }

  return (
    <Screen scrollRef={scroller}>
      <Stack.Screen options={{ title: article?.group ?? 'Reference' }} />
      {article ? (
        <SoughtRow value={{ name: row, onPlaced: scrollToRow }}>
          <View ref={page} collapsable={false} style={{ gap: space.lg }}>
            <Page article={article} />
          </View>
        </SoughtRow>
      ) : (
        <ErrorState title="There is no such article" message="Search the reference for its subject.">
          <Button label="Go to Reference" onPress={() => router.dismissTo('/reference')} />
        </ErrorState>
      )}
    </Screen>
  );
}
