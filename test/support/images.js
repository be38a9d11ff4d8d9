import sharp from 'sharp';

/** Returns a sharp pipeline for a single-colour image. */
export const createImage = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export function createImageForm(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Sets the avatar of `member` and returns its path. */
export async function uploadAvatar(member) {
  const form = createImageForm(await createImage().png().toBuffer());
  return (await member.api.put('/me/avatar', form)).body.avatar_url;
}
