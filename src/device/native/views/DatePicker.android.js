import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { wallClock } from './wallClock';

const MONDAY = 1;

/** Android's picker is a system dialog, so this opens it and draws nothing. */
export default function DatePicker({ onPick, onDismiss, ...props }) {
  // Opening it again for new props would undo what the user has selected so far.
  const [{ mode, value, min, max }] = useState(props);
  const settle = useEffectEvent(text => (text ? onPick(text) : onDismiss()));

  useEffect(() => {
    const clock = wallClock({ mode, min, max });
    let open = true;

    function close(text) {
      if (open) {
        open = false;
        settle(text);
      }
    }

    DateTimePickerAndroid.open({
      ...clock.pickerProps,
      value: clock.toDate(value),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => close(clock.toText(date)),
      onDismiss: () => close(null),
      onError: () => close(null),
    });

    return () => {
      if (open) {
        open = false;
        // It rejects when the activity is gone, and the dialog with it.
        DateTimePickerAndroid.dismiss(mode).catch(() => {});
      }
    };
  }, [mode, value, min, max]);

  return null;
}
