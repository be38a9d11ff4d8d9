import ArticleScreen from './article/ArticleScreen';
import AuthorScreen from './author/AuthorScreen';
import PlaceArticlesScreen from './PlaceArticlesScreen';
import SavedArticlesScreen from './SavedArticlesScreen';

export const newsScreens = {
  Article: ArticleScreen,
  Author: AuthorScreen,
  PlaceArticles: PlaceArticlesScreen,
  SavedArticles: SavedArticlesScreen,
};
