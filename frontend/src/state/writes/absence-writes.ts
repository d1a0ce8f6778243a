import type { Absence } from '@/api/types';
import { getDatePart } from '@/domain/dates';
import { findAvailableIndex, isAbsent } from '@/domain/rotation';

import type { HomeDraft } from '../rows/home-draft';
import { createParams, type WriteDefinition } from './write-definition';

export const createAbsence: WriteDefinition<'createAbsence'> = {
  getRows: ({ body }) => [
    { collection: 'absences', id: body.id, isCreated: true },
  ],
  sendRequest: ({ body }, request) =>
    request.client.POST('/homes/{homeId}/absences', {
      params: createParams(request, {}),
      body,
    }),
  applyToDraft(draft, { body }, { userId, createdAt }) {
    const absence = { ...body, createdBy: userId, createdAt, deletedAt: null };
    if (!draft.isCurrentMember(absence.userId)) return;
    if (draft.insertRow('absences', absence)) passTurnsDuring(draft, absence);
  },
};

/** Reassigns the turns that fall in `absence`, which must be in `draft`. */
export function passTurnsDuring(draft: HomeDraft, absence: Absence): void {
  const absences = draft.filterRows('absences', () => true);
  const affectedChores = draft.filterRows(
    'chores',
    (chore) =>
      chore.status === 'pending' &&
      chore.rotation.length > 0 &&
      chore.assigneeId === absence.userId &&
      isAbsent(absence.userId, getDatePart(chore.dueAt), [absence]),
  );
  for (const chore of affectedChores) {
    const rotationIndex = findAvailableIndex(
      chore.rotation,
      chore.rotationIndex,
      getDatePart(chore.dueAt),
      absences,
    );
    draft.setRow('chores', {
      ...chore,
      rotationIndex,
      assigneeId: chore.rotation[rotationIndex] ?? null,
    });
  }
}
