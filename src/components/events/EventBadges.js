import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasEventEnded } from '@civar/domain/events';
import { useSavedAttendance } from '../../hooks/useMyEvents';
import { useNow } from '../../hooks/useNow';
import Badge from '../Badge';

const BADGES = {
  cancelled: { tone: 'bad', icon: 'calendar-remove' },
  going: { tone: 'ok', icon: 'check' },
  maybe: { tone: 'warn' },
  following: { tone: 'link', icon: 'bell-ring' },
};

function getBadgeNames(event, { state, following }, now) {
  if (event.status === 'cancelled') {
    return ['cancelled'];
  }
  return hasEventEnded(event, now)
    ? []
    : [state, following && 'following'].filter(name => name in BADGES);
}

/** Shows the cancellation, or else the member's answer and follow. */
export default function EventBadges({ event, style }) {
  const { t } = useTranslation();
  const names = getBadgeNames(event, useSavedAttendance(event.id), useNow());
  return (
    names.length > 0 && (
      <View style={[styles.badges, style]}>
        {names.map(name => (
          <Badge
            key={name}
            {...BADGES[name]}
            label={t(`events.badges.${name}`)}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
