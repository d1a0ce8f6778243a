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

    const completion: ChoreCompletion = {
      photoPending: false,
      ...body,
      choreId,
      doneBy: userId,
      doneAt: createdAt,
      difficulty: chore.difficulty,
      assigneeId: chore.assigneeId,
      advanced:
        chore.status === 'pending' &&
        (chore.repeatRule === 'none' || chore.dueAt === body.dueAt),
      photoRef: null,
      deletedAt: null,
    };
    if (completion.advanced) {
      draft.setRow('choreCompletions', completion);
      draft.setRow('chores', advanceChore(draft, chore));
    } else {
      addToOccurrence(draft, completion);
    }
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
    if (!completion.advanced) return;

    const remaining = findFirstCompletion(draft, completion);
    if (remaining) {
      draft.setRow('choreCompletions', {
        ...remaining,
        advanced: true,
        assigneeId: completion.assigneeId,
      });
    } else {
      draft.updateRow('chores', choreId, (chore) =>
        reopenOccurrence(chore, completion),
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

/** Adds a further completion of an occurrence. Only the earliest one has `advanced`. */
function addToOccurrence(draft: HomeDraft, completion: ChoreCompletion): void {
  const first = findFirstCompletion(draft, completion);
  const replacesFirst =
    first?.advanced === true && compareDoneAt(completion, first) < 0;
  if (replacesFirst) {
    draft.setRow('choreCompletions', { ...first, advanced: false });
  }
  draft.setRow('choreCompletions', {
    ...completion,
    assigneeId: (first ?? completion).assigneeId,
    advanced: replacesFirst,
  });
}

function findFirstCompletion(
  draft: HomeDraft,
  { choreId, dueAt }: ChoreCompletion,
): ChoreCompletion | undefined {
  return draft
    .filterRows(
      'choreCompletions',
      (row) => row.dueAt === dueAt && row.choreId === choreId,
    )
    .sort(compareDoneAt)[0];
}

function compareDoneAt(left: ChoreCompletion, right: ChoreCompletion): number {
  return Date.parse(left.doneAt) - Date.parse(right.doneAt);
}

function advanceChore(draft: HomeDraft, chore: Chore): Chore {
  const schedule = getChoreSchedule(chore);
  if (!schedule) return { ...chore, status: 'completed' };
  const absences = draft.filterRows('absences', () => true);
  return { ...chore, ...getNextTurn(chore, schedule, absences) };
}

function reopenOccurrence(
  chore: Chore,
  { dueAt, assigneeId }: ChoreCompletion,
): Partial<Chore> {
  // Finishing a chore moves neither its date nor its turn.
  if (chore.status === 'completed') return { status: 'pending' };
  const rotationIndex = chore.rotation.findIndex(
    (userId) => userId === assigneeId,
  );
  return {
    dueAt,
    ...(rotationIndex >= 0 && { rotationIndex, assigneeId }),
  };
}
