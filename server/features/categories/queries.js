export const listCategories = db =>
  db
    .selectFrom('categories')
    .selectAll()
    .orderBy('sort')
    .orderBy('slug')
    .execute();
