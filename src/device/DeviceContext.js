import { createContext, useContext } from 'react';

/**
 * The device interface. The entry point passes an implementation to `App`;
 * `native/` is the phone's.
 *
 * serverUrl     The server's origin, with no trailing slash.
 * platform      'ios' or 'android'. It selects the directions links.
 * storage       getItem, setItem, removeItem, getAllKeys, getMany(keys) →
 *               {key: text}, setMany({key: text}), removeMany(keys). All return
 *               promises and may reject.
 * tokens        read() → {access_token, refresh_token} or null; write(tokens);
 *               clear(). All return promises.
 * connectivity  subscribe(listener) → unsubscribe. Calls listener(online) with
 *               the current state and on each change. Unknown is online.
 * system        getLanguage() → a tag such as 'tr-TR'; getScheme() → 'light' or
 *               'dark'; overrideScheme(scheme or null), which themes system
 *               bars and dialogs; subscribe(listener) → unsubscribe.
 * location      locate({ask}) → {status: 'found', position: {lat, lng,
 *               accuracy}} or {status: 'denied' | 'off' | 'timeout'}. Never
 *               rejects, and shows no prompt unless `ask` is set. The app makes
 *               a call without `ask` only after it has made one with it.
 * links         open(url), which rejects when no app handles it;
 *               openSettings(); share({title, message}); getInitialUrl() → the
 *               link that launched the app or null; subscribe(listener) →
 *               unsubscribe.
 * pickers       pickPhotos({limit}) → files; pickSpreadsheet() → a CSV or XLSX
 *               file. A file is {name, size, part}, where `part` goes into
 *               FormData. Cancelling resolves to [] or null; a failure rejects.
 * push          The PushChannel: requestPermission(); register() → a device
 *               token, connecting if needed; onMessage(handler) → unsubscribe;
 *               unregister().
 * notifier      System notifications, each {key, topic, topicName, title, body,
 *               target_type, target_id}: display(notification);
 *               schedule(notification with dueAt); listScheduledKeys();
 *               cancelScheduled(key); cancelAll(); requestPermission();
 *               getSettings() → {permission: 'undetermined' | 'granted' |
 *               'denied', hasExactAlarms}; openAlarmSettings(). All return
 *               promises. subscribeToPresses(listener) → unsubscribe; it also
 *               reports the press that launched the app.
 * views         Gradient({colors, locations, start, end, style}), childless.
 *               RefreshControl, as React Native's.
 *               DatePicker({mode: 'date' | 'time', value, min, max, onPick,
 *                 onDismiss}), open while mounted. Values are wall-clock text
 *                 ('2026-10-15', '18:30'), so no zone can shift them.
 *               Map({pin, label, onMovePin, onFail, style}), or null when the
 *                 device has no map. The pin moves if onMovePin is given.
 */
export const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);
