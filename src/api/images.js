import { api } from './api';

/** Builds a multipart request from a picker `file`. `onProgress` gets 0 to 1. */
export function buildUploadRequest(method, url, { file, onProgress }) {
  const body = new FormData();
  body.append('file', file.part);
  return {
    method,
    url,
    body,
    onUploadProgress: event => onProgress?.(Math.min(event.progress ?? 0, 1)),
  };
}

export const { useUploadImageMutation } = api.injectEndpoints({
  endpoints: build => ({
    uploadImage: build.mutation({
      query: upload => buildUploadRequest('POST', '/images', upload),
      transformResponse: ({ url }) => url,
    }),
  }),
});
