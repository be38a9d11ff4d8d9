import { restrictScreens } from '../kit/restrictScreens';
import EventEditorScreen from './EventEditorScreen';
import ManagedEventScreen from './ManagedEventScreen';
import ManagedEventsScreen from './ManagedEventsScreen';

export const managedEventScreens = restrictScreens('owner', {
  ManagedEvents: ManagedEventsScreen,
  ManagedEvent: ManagedEventScreen,
  EventEditor: EventEditorScreen,
});
