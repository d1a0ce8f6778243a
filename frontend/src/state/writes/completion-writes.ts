import type { Chore, ChoreCompletion } from '@/api/types';
import { getChoreSchedule } from '@/domain/chore-schedule';
import { getNextTurn } from '@/domain/rotation';

import type { HomeDraft } from '../rows/home-draft';
import { createParams, type WriteDefinition } from './write-definition';

const COMPLETION_PATH =
  '/homes/{homeId}/chores/{id}/completions/{completionId}';

export const completeChore: WriteDefinition<'completeChore'> = {
  getRows: ({ choreId, body }) => [
    { collection: 'chores', id: choreId },
    { collection: 'choreCompletions', id: body.id, isCreated: true },
  ],
  sendRequest: ({ choreId, body }, request) =>
    request.client.POST('/homes/{homeId}/chores/{id}/completions', {
      params: createParams(request, { id: choreId }),
      body: { ...body, doneAt: request.createdAt },
    }),
  applyToDraft(draft, { choreId, body }, { userId, createdAt }) {
    const chore = draft.findRow('chores', choreId);
    if (chore?.deletedAt !== null || draft.findRow('choreCompletions', body.id))
      return;

    const advances =
      chore.status === 'pending' &&
      (chore.repeatRule === 'none' || chore.dueAt === body.dueAt);
    const first = advances
      ? undefined
      : findCompletion(draft, choreId, body.dueAt);
    draft.insertRow('choreCompletions', {
      photoPending: false,
      ...body,
      choreId,
      doneBy: userId,
      doneAt: createdAt,
      difficulty: chore.difficulty,
      assigneeId: (first ?? chore).assigneeId,
      advanced: first?.advanced ?? advances,
      photoRef: null,
      deletedAt: null,
    });
    if (advances) draft.setRow('chores', advanceChore(draft, chore));
  },
};

export const undoChoreCompletion: WriteDefinition<'undoChoreCompletion'> = {
  getRows: ({ choreId, id }) => [
    { collection: 'chores', id: choreId },
    { collection: 'choreCompletions', id },
  ],
  sendRequest: ({ choreId, id }, request) =>
    request.client.DELETE(COMPLETION_PATH, {
      params: createParams(request, { id: choreId, completionId: id }),
    }),
  applyToDraft(draft, { choreId, id }, { createdAt }) {
    const completion = draft.findRow('choreCompletions', id);
    if (completion?.deletedAt !== null) return;

    draft.setRow('choreCompletions', { ...completion, deletedAt: createdAt });
    if (
      completion.advanced &&
      !findCompletion(draft, choreId, completion.dueAt)
    ) {
      draft.updateRow('chores', choreId, (chore) =>
        restoreTurn(chore, completion),
      );
    }
  },
};

export const attachCompletionPhoto: WriteDefinition<'attachCompletionPhoto'> = {
  getRows: ({ choreId, id }) => [
    { collection: 'chores', id: choreId },
    { collection: 'choreCompletions', id },
  ],
  sendRequest: ({ choreId, id, photoRef }, request) =>
    request.client.PATCH(COMPLETION_PATH, {
      params: createParams(request, { id: choreId, completionId: id }),
      body: { photoRef },
    }),
  applyToDraft(draft, { id, photoRef }) {
    draft.updateRow('choreCompletions', id, () => ({
      photoRef,
      photoPending: false,
    }));
  },
};

function findCompletion(
  draft: HomeDraft,
  choreId: string,
  dueAt: string,
): ChoreCompletion | undefined {
  return draft.filterRows(
    'choreCompletions',
    (completion) =>
      completion.dueAt === dueAt && completion.choreId === choreId,
  )[0];
}

function advanceChore(draft: HomeDraft, chore: Chore): Chore {
  const schedule = getChoreSchedule(chore);
  if (!schedule) return { ...chore, status: 'completed' };
  const absences = draft.filterRows('absences', () => true);
  return { ...chore, ...getNextTurn(chore, schedule, absences) };
}

function restoreTurn(
  chore: Chore,
  { dueAt, assigneeId }: ChoreCompletion,
): Partial<Chore> {
  const rotationIndex = chore.rotation.findIndex(
    (userId) => userId === assigneeId,
  );
  return {
    status: 'pending',
    dueAt,
    ...(rotationIndex >= 0 && { rotationIndex, assigneeId }),
  };
}
