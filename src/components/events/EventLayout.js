import { StyleSheet, View } from 'react-native';
import EventImage from './EventImage';
import DetailScreen from '../layout/DetailScreen';
import ThemedText from '../ThemedText';
import { GUTTER } from '../../styles/metrics';
import EventFacts from './EventFacts';

const renderCover = event =>
  event.image_url && (
    <EventImage event={event} size="large" style={styles.cover} />
  );

/**
 * Shows the event of `query` between `banner` and `children`. These and
 * `footer` are elements, mounted once the event has loaded.
 */
export default function EventLayout({
  query,
  actions,
  banner,
  footer,
  children,
}) {
  return (
    <DetailScreen
      white
      query={query}
      title={query.currentData?.title}
      actions={actions}
      cover={renderCover}
      footer={() => footer}
    >
      {event => (
        <View style={styles.content}>
          {banner}
          <ThemedText variant="display" heading={1}>
            {event.title}
          </ThemedText>
          <EventFacts event={event} />
          {Boolean(event.body) && (
            <ThemedText selectable>{event.body}</ThemedText>
          )}
          {children}
        </View>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER },
});
