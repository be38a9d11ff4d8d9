import { profileChangesSchema } from '@civar/domain/schemas/account';
import { requireMember } from '../../platform/access.js';
import { readUploadedImage } from '../images/upload.js';
import { findProfile } from './queries.js';
import { deleteAccount, updateProfile, replaceAvatar } from './service.js';

export function registerAccountRoutes(app, services) {
  const { db } = services;

  app.get('/me', requireMember("The caller's profile."), ({ member }) =>
    findProfile(db, member.id),
  );

  app.put(
    '/me',
    requireMember("Changes the caller's display name or language.", {
      body: profileChangesSchema,
    }),
    ({ member, body }) => updateProfile(services, member.id, body),
  );

  app.delete(
    '/me',
    requireMember(
      "Deletes the caller's account and personal records. The last admin gets a 422.",
    ),
    async ({ member }, reply) => {
      await deleteAccount(db, member.id);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/avatar',
    requireMember(
      "Replaces the caller's avatar with a multipart `file`. Returns the profile.",
    ),
    async request => {
      const bytes = await readUploadedImage(request);
      return replaceAvatar(services, request.member.id, bytes);
    },
  );

  app.delete(
    '/me/avatar',
    requireMember("Deletes the caller's avatar."),
    async ({ member }, reply) => {
      await replaceAvatar(services, member.id, null);
      return reply.code(204).send();
    },
  );
}
