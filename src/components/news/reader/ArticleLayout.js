import { StyleSheet } from 'react-native';
import DetailScreen from '../../layout/DetailScreen';
import ArticleCover from '../ArticleCover';

const COVER_HEIGHT = 280;

const renderCover = article =>
  article.cover_url && (
    <ArticleCover
      article={article}
      size="large"
      style={StyleSheet.absoluteFill}
    />
  );

/** A `DetailScreen` with the cover of the article that `query` holds. */
export default function ArticleLayout(props) {
  return (
    <DetailScreen
      white
      cover={renderCover}
      coverHeight={COVER_HEIGHT}
      {...props}
    />
  );
}
