export const IMAGE_WIDTHS = { small: 320, medium: 800, large: 1400 };

const PREFIX = '/api/images/';

/** Records store this relative path, so that the server's origin can change. */
export const buildImagePath = id => PREFIX + id;

/** `size` is a key of IMAGE_WIDTHS. */
export const buildImageUrl = (origin, path, size) =>
  `${origin}${path}?size=${size}`;

export const parseImageId = path => path.slice(PREFIX.length);

export const IMAGE_PATH = new RegExp(
  `^${PREFIX}[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`,
);

export const MAX_IMAGE_MEGABYTES = 10;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const IMAGE_TOO_LARGE = `image_too_large:${MAX_IMAGE_MEGABYTES}`;
