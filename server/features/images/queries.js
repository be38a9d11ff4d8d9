export const findImageFile = (db, id, size) =>
  db
    .selectFrom('image_files')
    .select('jpeg')
    .where('image_id', '=', id)
    .where('size', '=', size)
    .executeTakeFirst();

/** One statement, so an image is never there without its files. */
export const insertImage = (db, image, files) =>
  db
    .with('image', query => query.insertInto('images').values(image))
    .insertInto('image_files')
    .values(files.map(file => ({ ...file, image_id: image.id })))
    .execute();
