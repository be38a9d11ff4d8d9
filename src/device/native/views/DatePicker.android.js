import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { createWallClockAdapter } from './wallClock';

const MONDAY = 1;

/** Android's picker is a system dialog, so this opens it and renders nothing. */
export default function DatePicker({ onPick, onDismiss, ...props }) {
  // Opening it again for new props would undo what the user has selected so far.
  const [{ mode, value, min, max }] = useState(props);
  const reportResult = useEffectEvent(text =>
    text ? onPick(text) : onDismiss(),
  );

  useEffect(() => {
    const adapter = createWallClockAdapter({ mode, min, max });
    let isOpen = true;

    function closePicker(text) {
      if (isOpen) {
        isOpen = false;
        reportResult(text);
      }
    }

    DateTimePickerAndroid.open({
      ...adapter.pickerProps,
      value: adapter.toDate(value),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => closePicker(adapter.toText(date)),
      onDismiss: () => closePicker(null),
      onError: () => closePicker(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        // It rejects when the activity is gone, and the dialog with it.
        DateTimePickerAndroid.dismiss(mode).catch(() => {});
      }
    };
  }, [mode, value, min, max]);

  return null;
}
