import * as v from 'valibot';
import {
  EDIT_STATUSES,
  createPendingEditSchema,
  editDecisionSchema,
} from '@civar/domain/schemas/place';
import { requireAdmin, requireOwner } from '../../platform/access.js';
import { requireFound } from '../../platform/errors.js';
import { selectPage } from '../../platform/records.js';
import {
  createListQuerySchema,
  idParamsSchema,
} from '../../platform/requests.js';
import { findEdit, selectEdits } from './queries.js';
import { decideEdit, submitEdit, withdrawEdit } from './service.js';

export function registerPendingEditRoutes(app, services) {
  const { db, area } = services;

  app.get(
    '/manage/pending-edits',
    requireOwner('Edits, pending first. An owner receives only their own.', {
      query: createListQuerySchema({
        status: v.optional(v.picklist(EDIT_STATUSES)),
      }),
    }),
    ({ member, query }) => selectPage(selectEdits(db, member, query), query),
  );

  app.get(
    '/manage/pending-edits/:id',
    requireOwner('An edit, with the `previous` value of each changed field.', {
      params: idParamsSchema,
    }),
    async ({ member, params }) =>
      requireFound(await findEdit(db, member, params.id)),
  );

  app.post(
    '/pending-edits',
    requireOwner(
      'Submits changes to an owned place. Unchanged fields are dropped, and a resubmitted field replaces its pending value. A request that only restores published values withdraws the pending ones, with a 204.',
      { body: createPendingEditSchema(area.phone_code) },
    ),
    async ({ member, body }, reply) => {
      const edit = await submitEdit(services, member, body);
      return edit ? reply.code(201).send(edit) : reply.code(204).send();
    },
  );

  app.put(
    '/pending-edits/:id',
    requireAdmin(
      'Approves or rejects an edit and notifies its submitter. A second decision is a 409.',
      { params: idParamsSchema, body: editDecisionSchema },
    ),
    ({ member, params, body }) => decideEdit(services, member, params.id, body),
  );

  app.delete(
    '/pending-edits/:id',
    requireOwner('Withdraws an edit that is still pending.', {
      params: idParamsSchema,
    }),
    async ({ member, params }, reply) => {
      await withdrawEdit(db, member, params.id);
      return reply.code(204).send();
    },
  );
}
