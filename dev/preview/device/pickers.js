const openFileDialog = attributes =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const resolveFiles = () =>
      resolve(
        [...input.files].map(file => ({
          name: file.name,
          size: file.size,
          part: file,
        })),
      );
    Object.assign(input, attributes, {
      type: 'file',
      onchange: resolveFiles,
      oncancel: resolveFiles,
    });
    input.click();
  });

export const pickers = {
  pickPhotos: async ({ limit }) =>
    (await openFileDialog({ accept: 'image/*', multiple: limit > 1 })).slice(
      0,
      limit,
    ),
  pickSpreadsheet: async () =>
    (await openFileDialog({ accept: '.csv,.xlsx,.txt' }))[0] ?? null,
};
