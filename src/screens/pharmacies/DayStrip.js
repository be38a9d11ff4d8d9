import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import GradientOverlay from '../../components/GradientOverlay';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import ThemedText from '../../components/ThemedText';
import { useDevice } from '../../device/DeviceContext';
import { useDates } from '../../hooks/useDates';
import { toTransparent } from '../../styles/colors';
import { RADIUS, MIN_TOUCH_SIZE } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/theme';

const CELL_GAP = 4;

function DayCell({ day, selected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const isToday = day === dates.today;
  return (
    <Touchable
      role="radio"
      label={isToday ? t('dates.today') : dates.formatDay(day, 'full')}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.cell, selected && styles.selected]}
    >
      <ThemedText
        variant={selected ? 'badge' : 'caption'}
        color={selected ? 'onBrand' : 'muted'}
      >
        {isToday ? t('dates.today') : dates.formatDay(day, 'shortWeekday')}
      </ThemedText>
      <ThemedText variant="section" color={selected ? 'onBrand' : 'ink'}>
        {dates.formatDay(day, 'dayOfMonth')}
      </ThemedText>
    </Touchable>
  );
}

export default memo(function DayStrip({ days, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { DatePicker } = useDevice().views;
  const scrollRef = useRef(null);
  const [isPickerOpen, setPickerOpen] = useState(false);

  function handlePick(day) {
    setPickerOpen(false);
    onChange(day);
    const x = Math.max(0, days.indexOf(day) - 2) * (MIN_TOUCH_SIZE + CELL_GAP);
    scrollRef.current.scrollTo({ x, animated: false });
  }

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('duty.days')} style={styles.strip}>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cells}
        >
          {days.map(day => (
            <DayCell
              key={day}
              day={day}
              selected={day === value}
              onPress={() => onChange(day)}
            />
          ))}
        </ScrollView>
        <View style={styles.edge}>
          <GradientOverlay
            horizontal
            colors={[toTransparent(colors.surface), colors.surface]}
          />
        </View>
      </View>
      <IconButton
        kind="tonal"
        icon="calendar-month-outline"
        size={24}
        label={t('common.pickDate')}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          value={value}
          min={days[0]}
          max={days.at(-1)}
          onPick={handlePick}
          onDismiss={() => setPickerOpen(false)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    strip: { flex: 1, marginRight: 8 },
    cells: { gap: CELL_GAP, paddingRight: 20 },
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 60,
      paddingHorizontal: 5,
      borderRadius: RADIUS.control,
      backgroundColor: colors.sunken,
    },
    selected: { backgroundColor: colors.action },
    edge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      right: 0,
      width: 24,
      pointerEvents: 'none',
    },
  }),
);
