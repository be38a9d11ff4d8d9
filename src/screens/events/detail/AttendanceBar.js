import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ATTENDANCE_STATES, isEventOpen } from '@civar/domain/events';
import Button from '../../../components/Button';
import GoingCount from '../../../components/events/GoingCount';
import Footer from '../../../components/layout/Footer';
import ThemedText from '../../../components/ThemedText';
import { useNow } from '../../../hooks/useNow';

// Below this window width at font scale 1, the icon would split its label.
const MIN_WIDTH_FOR_ICON = 350;

export default function AttendanceBar({ event, attendance, onChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showsIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  const isOpen = isEventOpen(event, useNow());
  const closedKey =
    event.status === 'cancelled' ? 'events.answersClosed' : 'events.ended';
  return (
    <Footer>
      <View aria-live="polite" style={styles.summary}>
        <ThemedText variant="strong">
          {t(isOpen ? 'events.question' : closedKey)}
        </ThemedText>
        <GoingCount strong event={event} count={attendance.going_count} />
      </View>
      <View
        role="radiogroup"
        aria-label={t('events.question')}
        style={styles.buttons}
      >
        {ATTENDANCE_STATES.map(state => {
          const isSelected = state === attendance.state;
          return (
            <Button
              key={state}
              compact
              role="radio"
              aria-checked={isSelected}
              kind={isSelected ? 'primary' : 'secondary'}
              icon={isSelected && showsIcon && 'check-circle'}
              label={t(`events.states.${state}`)}
              disabled={!isOpen}
              onPress={() => onChange({ state })}
              style={styles.button}
            />
          );
        })}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 4,
  },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, minHeight: 56 },
});
