import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Icon,
  ListRow,
  Notice,
  Panel,
  readingWidth,
  Row,
  space,
  StatusBadge,
  Text,
  tones,
} from '@/components';
import { StillPlot } from '@/src/components/plot';
import { attentionBadge, type DeliveryRow } from '@/src/libs/delivery';

import type { MappedDelivery } from './useDelivery';

function AttentionRow({ row }: { row: DeliveryRow }) {
  const { id, name, reasons } = row;
  return (
    <Panel>
      <ListRow
        title={name}
        onPress={() => router.navigate(`/file/${id}`)}
        detail={
          <View style={styles.reasons}>
            <StatusBadge {...attentionBadge(row)} />
            {reasons.map((reason) => (
              <Text key={reason} variant="caption">
                {reason}
              </Text>
            ))}
          </View>
        }
      />
    </Panel>
  );
}

/** The answer first: which files need attention and why, then where they all lie. */
export function DeliverySummary({ delivery, map }: MappedDelivery) {
  const { headline, cautions, decisions, attention } = delivery;
  const { icon, color } = tones[headline.tone];
  return (
    <FlatList
      data={attention}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AttentionRow row={item} />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.head}>
          <Row>
            <Icon icon={icon} color={color} size={22} />
            <Text role="heading" variant="heading" style={styles.shrink}>
              {headline.text}
            </Text>
          </Row>
          {decisions && <Text color="inkMuted">Decisions: {decisions}.</Text>}
          {cautions.map((caution) => (
            <Notice key={caution} tone="warn" message={caution} />
          ))}
        </View>
      }
      ListFooterComponent={
        map ? (
          <Panel label="Map">
            <StillPlot plot={map} mostHeight={340} />
          </Panel>
        ) : (
          <Text color="inkMuted">The files have no positions to draw on a map.</Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: readingWidth, alignSelf: 'center', padding: space.lg, gap: space.md },
  head: { gap: space.md },
  shrink: { flexShrink: 1 },
  reasons: { gap: space.xs, marginTop: space.xs },
});
