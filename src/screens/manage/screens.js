import PendingEditScreen from './approvals/PendingEditScreen';
import PendingEditsScreen from './approvals/PendingEditsScreen';
import ArticleEditorScreen from './articles/ArticleEditorScreen';
import ManagedArticlesScreen from './articles/ManagedArticlesScreen';
import AuthorEditorScreen from './authors/AuthorEditorScreen';
import ManagedAuthorsScreen from './authors/ManagedAuthorsScreen';
import BroadcastScreen from './broadcast/BroadcastScreen';
import CategoryEditorScreen from './categories/CategoryEditorScreen';
import ManagedCategoriesScreen from './categories/ManagedCategoriesScreen';
import EventEditorScreen from './events/EventEditorScreen';
import ManagedEventScreen from './events/ManagedEventScreen';
import ManagedEventsScreen from './events/ManagedEventsScreen';
import HubScreen from './hub/HubScreen';
import { restrictScreens } from './restrictScreens';
import ManagedPlacesScreen from './places/ManagedPlacesScreen';
import PlaceEditorScreen from './places/PlaceEditorScreen';
import ModerationScreen from './reviews/ModerationScreen';
import OwnerReviewsScreen from './reviews/OwnerReviewsScreen';
import DayByDayScreen from './roster/dayByDay/DayByDayScreen';
import RosterImportScreen from './roster/RosterImportScreen';
import RosterPreviewScreen from './roster/preview/RosterPreviewScreen';
import RosterScreen from './roster/RosterScreen';
import ShiftEditorScreen from './roster/ShiftEditorScreen';

export const manageScreens = {
  ...restrictScreens('owner', {
    Manage: HubScreen,
    ManagedPlaces: ManagedPlacesScreen,
    PlaceEditor: PlaceEditorScreen,
    PendingEdits: PendingEditsScreen,
    PendingEdit: PendingEditScreen,
    ManagedEvents: ManagedEventsScreen,
    ManagedEvent: ManagedEventScreen,
    EventEditor: EventEditorScreen,
    OwnerReviews: OwnerReviewsScreen,
  }),
  ...restrictScreens('admin', {
    ManagedCategories: ManagedCategoriesScreen,
    CategoryEditor: CategoryEditorScreen,
    ManagedArticles: ManagedArticlesScreen,
    ArticleEditor: ArticleEditorScreen,
    ManagedAuthors: ManagedAuthorsScreen,
    AuthorEditor: AuthorEditorScreen,
    Roster: RosterScreen,
    ShiftEditor: ShiftEditorScreen,
    RosterImport: RosterImportScreen,
    RosterDayByDay: DayByDayScreen,
    RosterPreview: RosterPreviewScreen,
    Moderation: ModerationScreen,
    Broadcast: BroadcastScreen,
  }),
};
