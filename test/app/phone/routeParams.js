/** Returns demo records as the params of each screen that requires them. */
export async function loadRouteParams(api) {
  const getFirstItem = async path => (await api.get(path)).body.items[0];
  const getFirstId = async path => ({ id: (await getFirstItem(path)).id });
  const hotel = await getFirstItem('/manage/places?q=Kaplica Otel');
  const place = { id: hotel.id, name: hotel.name };
  const category = { id: hotel.category_id };
  const event = await getFirstId('/events');
  const article = await getFirstId('/articles?type=story');
  const author = await getFirstId('/authors');
  const { body: preview } = await api.post('/duty-shifts/preview', {
    text: '1 November Şifa Eczanesi\n2 November Yok Eczanesi',
  });
  return {
    Article: article,
    ArticleEditor: article,
    Author: author,
    AuthorEditor: author,
    CategoryEditor: category,
    Event: event,
    EventEditor: event,
    ManagedArticles: { type: 'news' },
    ManagedEvent: event,
    PendingEdit: await getFirstId('/manage/pending-edits?status=pending'),
    Place: place,
    PlaceArticles: place,
    PlaceEditor: place,
    PlaceEvents: place,
    PlaceList: category,
    Reviews: place,
    RosterPreview: { preview },
  };
}
