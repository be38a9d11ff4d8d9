import { restrictScreens } from '../kit/restrictScreens';
import DayByDayScreen from './DayByDayScreen';
import ImportScreen from './ImportScreen';
import PreviewScreen from './preview/PreviewScreen';
import RosterScreen from './RosterScreen';
import ShiftScreen from './ShiftScreen';

export const rosterScreens = restrictScreens('admin', {
  Roster: RosterScreen,
  ShiftEditor: ShiftScreen,
  RosterImport: ImportScreen,
  RosterDayByDay: DayByDayScreen,
  RosterPreview: PreviewScreen,
});
