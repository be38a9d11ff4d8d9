import PendingEditScreen from './approvals/PendingEditScreen';
import PendingEditsScreen from './approvals/PendingEditsScreen';
import ArticleEditorScreen from './articles/ArticleEditorScreen';
import ManagedArticlesScreen from './articles/ManagedArticlesScreen';
import AuthorEditorScreen from './authors/AuthorEditorScreen';
import ManagedAuthorsScreen from './authors/ManagedAuthorsScreen';
import CategoryEditorScreen from './categories/CategoryEditorScreen';
import ManagedCategoriesScreen from './categories/ManagedCategoriesScreen';
import HubScreen from './hub/HubScreen';
import { restrictScreens } from './kit/restrictScreens';
import ManagedPlacesScreen from './places/ManagedPlacesScreen';
import PlaceEditorScreen from './places/PlaceEditorScreen';

export const manageScreens = {
  ...restrictScreens('owner', {
    Manage: HubScreen,
    ManagedPlaces: ManagedPlacesScreen,
    PlaceEditor: PlaceEditorScreen,
    PendingEdits: PendingEditsScreen,
    PendingEdit: PendingEditScreen,
  }),
  ...restrictScreens('admin', {
    ManagedCategories: ManagedCategoriesScreen,
    CategoryEditor: CategoryEditorScreen,
    ManagedArticles: ManagedArticlesScreen,
    ArticleEditor: ArticleEditorScreen,
    ManagedAuthors: ManagedAuthorsScreen,
    AuthorEditor: AuthorEditorScreen,
  }),
};
