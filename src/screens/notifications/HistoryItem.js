import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardListItem } from '../../components/Card';
import ThemedText from '../../components/ThemedText';
import { useDates } from '../../hooks/useDates';
import NotificationRow from '../../components/notifications/NotificationRow';

/** Returns the section of `items[index]`, and the item's index within it. */
function getSection(items, index, { getDay, today }) {
  const earlierStart = items.findIndex(item => getDay(item.sent_at) < today);
  const todayCount = earlierStart === -1 ? items.length : earlierStart;
  return index < todayCount
    ? { titleKey: 'dates.today', index, count: todayCount }
    : {
        titleKey: 'notifications.earlier',
        index: index - todayCount,
        count: items.length - todayCount,
      };
}

/** A history row, under its section's heading if it is the first. */
export default function HistoryItem({ item, index, items, onOpen }) {
  const { t } = useTranslation();
  const section = getSection(items, index, useDates());
  return (
    <>
      {section.index === 0 && (
        <ThemedText
          variant="section"
          heading={2}
          style={[styles.heading, index > 0 && styles.laterHeading]}
        >
          {t(section.titleKey)}
        </ThemedText>
      )}
      <CardListItem index={section.index} count={section.count}>
        <NotificationRow
          notification={item}
          isUnread={!item.read_at}
          onPress={() => onOpen(item)}
        />
      </CardListItem>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 8 },
  laterHeading: { marginTop: 16 },
});
