import type { Chore, ChorePatch } from '@/api/types';
import { getChoreSchedule } from '@/domain/chore-schedule';
import { getDatePart, getDayOfMonth } from '@/domain/dates';
import { getFirstOccurrenceFrom, getNextOccurrence } from '@/domain/recurrence';

import type { HomeDraft } from '../rows/home-draft';
import { createParams, type WriteDefinition } from './write-definition';

type TurnFields = Pick<Chore, 'assigneeId' | 'rotation' | 'rotationIndex'>;

export const createChore: WriteDefinition<'createChore'> = {
  getRows: ({ body }) => [
    { collection: 'chores', id: body.id, isCreated: true },
  ],
  sendRequest: ({ body }, request) =>
    request.client.POST('/homes/{homeId}/chores', {
      params: createParams(request, {}),
      body,
    }),
  applyToDraft(draft, { body }, { userId, createdAt }) {
    draft.insertRow('chores', {
      notes: '',
      repeatRule: 'none',
      repeatInterval: 1,
      photoRequired: false,
      ...body,
      ...resolveTurnFields(draft, body),
      anchorDay: getDayOfMonth(body.dueAt),
      status: 'pending',
      createdBy: userId,
      createdAt,
      deletedAt: null,
    });
  },
};

export const updateChore: WriteDefinition<'updateChore'> = {
  getRows: ({ id }) => [{ collection: 'chores', id }],
  sendRequest: ({ id, body }, request) =>
    request.client.PATCH('/homes/{homeId}/chores/{id}', {
      params: createParams(request, { id }),
      body,
    }),
  applyToDraft(draft, { id, body }) {
    draft.updateRow('chores', id, (chore) => {
      const updated = { ...chore, ...body };
      if (
        'assigneeId' in body ||
        'rotation' in body ||
        'rotationIndex' in body
      ) {
        Object.assign(updated, resolveTurnFields(draft, body));
      }
      const hasNewDate =
        getDatePart(updated.dueAt) !== getDatePart(chore.dueAt);
      if (hasNewDate || updated.repeatRule !== chore.repeatRule) {
        updated.anchorDay = getDayOfMonth(updated.dueAt);
      }
      if (updated.dueAt !== chore.dueAt || updated.repeatRule !== 'none')
        updated.status = 'pending';
      return updated;
    });
  },
};

export const skipChore: WriteDefinition<'skipChore'> = {
  getRows: ({ id }) => [{ collection: 'chores', id }],
  sendRequest: ({ id, body }, request) =>
    request.client.POST('/homes/{homeId}/chores/{id}/skip', {
      params: createParams(request, { id }),
      body,
    }),
  applyToDraft(draft, { id, body }) {
    draft.updateRow('chores', id, (chore) => {
      const recurrence = getChoreSchedule(chore)?.recurrence;
      if (!recurrence || chore.dueAt !== body.dueAt) return {};
      const nextDueAt = getNextOccurrence(chore.dueAt, recurrence);
      return {
        dueAt: getFirstOccurrenceFrom(nextDueAt, recurrence, body.today),
      };
    });
  },
};

/** Drops members who have left. If one of them has the turn, the next in order takes it. */
function resolveTurnFields(
  draft: HomeDraft,
  { assigneeId = null, rotation = [], rotationIndex = 0 }: ChorePatch,
): TurnFields {
  const isCurrent = (userId: string): boolean => draft.isCurrentMember(userId);
  const remaining = rotation.filter(isCurrent);
  if (remaining.length === 0) {
    const isAssigned =
      rotation.length === 0 && assigneeId !== null && isCurrent(assigneeId);
    return {
      assigneeId: isAssigned ? assigneeId : null,
      rotation: [],
      rotationIndex: 0,
    };
  }
  const index =
    rotation.slice(0, rotationIndex).filter(isCurrent).length %
    remaining.length;
  return {
    assigneeId: remaining[index] ?? null,
    rotation: remaining,
    rotationIndex: index,
  };
}
