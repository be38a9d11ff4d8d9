import { EventEmitter } from 'node:events';
import { readFile } from 'node:fs/promises';
import { format } from 'prettier';
import { buildApp } from '../../server/app.js';
import { readSettings } from '../../server/platform/settings.js';
import { renderFieldTable } from './fields.js';
import { listRoutes } from './routes.js';
import { getSuccessStatus } from './statuses.js';

export const OUTPUT_PATH = new URL('../../docs/api.md', import.meta.url);
const INTRODUCTION_PATH = new URL('introduction.md', import.meta.url);

const LIST_PARAMETERS = ['q', 'page', 'per_page', 'before'];

const TITLES_BY_ACCESS = {
  anyone: 'Public routes',
  member: 'Member routes',
  owner: 'Owner routes',
  admin: 'Admin routes',
};

/** Registers the routes without a database. No handler is called. */
async function loadRoutes() {
  const app = await buildApp({
    settings: readSettings({}, ['TRUST_PROXY', 'RATE_LIMIT_PER_MINUTE']),
    feed: new EventEmitter(),
    area: {},
  });
  await app.close();
  return listRoutes(app);
}

function renderRoute({ name, summary, query = {}, body }) {
  const { properties = {} } = query;
  const listType = properties.before ? 'cursor list' : 'list';
  const response = [getSuccessStatus(name), properties.page && listType]
    .filter(Boolean)
    .join(', ');
  const filters = Object.entries(properties).filter(
    ([key]) => !LIST_PARAMETERS.includes(key),
  );
  return [
    `### \`${name}\``,
    `**${response}.** ${summary}`,
    renderFieldTable('Query', {
      ...query,
      properties: Object.fromEntries(filters),
    }),
    renderFieldTable('Body', body),
  ].join('\n\n');
}

/** Returns the contents of docs/api.md. */
export async function renderApiDocument() {
  const routes = await loadRoutes();
  const sections = Object.entries(TITLES_BY_ACCESS).flatMap(
    ([access, title]) => [
      `## ${title}`,
      ...routes.filter(route => route.access === access).map(renderRoute),
    ],
  );
  const markdown = [
    '<!-- Generated from scripts/api and the route schemas by `npm run docs:api`. -->',
    await readFile(INTRODUCTION_PATH, 'utf8'),
    ...sections,
  ].join('\n\n');
  return format(markdown, { parser: 'markdown' });
}
