import EventScreen from './detail/EventScreen';
import MyEventsScreen from './MyEventsScreen';
import PlaceEventsScreen from './PlaceEventsScreen';

export const eventScreens = {
  Event: EventScreen,
  MyEvents: MyEventsScreen,
  PlaceEvents: PlaceEventsScreen,
};
