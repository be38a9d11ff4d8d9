import { joinWithDot } from '@civar/domain/format/text';
import { buildSharePath } from '@civar/domain/links';
import { parseMarkdown } from '@civar/domain/markdown/parser';
import { loadPublicArticle } from '../../news/articleDetail.js';
import { loadArticlePage } from '../../news/articleLists.js';
import { loadPublicAuthor } from '../../news/authors/publicAuthors.js';

const ARTICLES_PER_PAGE = 20;

export async function loadArticleView({ db }, scope, { params }) {
  const article = await loadPublicArticle(db, scope, params.id);
  return {
    template: 'article',
    path: buildSharePath('article', article.id),
    title: article.title,
    description: article.excerpt,
    image: article.cover_url,
    publishedAt: article.published_at,
    data: { article, blocks: parseMarkdown(article.body) },
  };
}

export async function loadAuthorView({ db }, scope, { params, query }) {
  const author = await loadPublicAuthor(db, scope, params.id);
  const { items, next } = await loadArticlePage(db, scope, {
    author_id: author.id,
    before: query.before,
    page: 1,
    per_page: ARTICLES_PER_PAGE,
  });
  return {
    template: 'author',
    path: buildSharePath('author', author.id),
    title: author.name,
    description: joinWithDot(author.beat, author.bio),
    image: author.photo_url,
    data: { author, articles: items, nextCursor: next },
  };
}
