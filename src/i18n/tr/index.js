import account from './account.json';
import common from './common.json';
import duty from './duty.json';
import events from './events.json';
import guide from './guide.json';
import manage from './manage.json';
import manageNews from './manageNews.json';
import managePlaces from './managePlaces.json';
import news from './news.json';
import notifications from './notifications.json';
import reviews from './reviews.json';
import roster from './roster.json';
import search from './search.json';

export default [
  account,
  common,
  duty,
  events,
  guide,
  manage,
  notifications,
  news,
  search,
  manageNews,
  managePlaces,
  reviews,
  roster,
];
