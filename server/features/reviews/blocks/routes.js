import * as v from 'valibot';
import { id } from '@civar/domain/schemas/fields';
import { requireMember } from '../../../platform/access.js';
import { selectPage } from '../../../platform/records.js';
import {
  createListQuerySchema,
  idParamsSchema,
} from '../../../platform/requests.js';
import { deleteBlock, insertBlock, selectBlockedMembers } from './queries.js';

export function registerBlockRoutes(app, { db, clock }) {
  app.get(
    '/me/blocks',
    requireMember(
      'The members that the caller blocked. Public lists are the same for everyone, so the client filters out their reviews.',
      { query: createListQuerySchema() },
    ),
    ({ member, query }) =>
      selectPage(selectBlockedMembers(db, member.id), query),
  );

  app.post(
    '/me/blocks',
    requireMember('Blocks a member.', { body: v.object({ user_id: id }) }),
    async ({ member, body }, reply) => {
      const blocked = await insertBlock(
        db,
        member.id,
        body.user_id,
        clock.now(),
      );
      return reply.code(201).send(blocked);
    },
  );

  app.delete(
    '/me/blocks/:id',
    requireMember('Unblocks a member.', { params: idParamsSchema }),
    async ({ member, params }, reply) => {
      await deleteBlock(db, member.id, params.id);
      return reply.code(204).send();
    },
  );
}
