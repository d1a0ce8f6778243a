import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Chore, ChorePatch, ChoreRepeatRule } from '@/api/types';
import { getChangedFields } from '@/domain/changed-fields';
import {
  getDatePart,
  getTimePart,
  type PlainDate,
  type TimeOfDay,
  toWallClock,
} from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import { createTextSchema } from '@/household/text-schema';
import type { ChorePrefill } from '@/navigation/chores-params';

export const DIFFICULTIES = [1, 2, 3] as const;
export const REPEAT_RULES = ['none', 'daily', 'weekly', 'monthly'] as const;

export type ChoreValues = {
  title: string;
  notes: string;
  difficulty: number;
  dueDate: PlainDate;
  dueTime: TimeOfDay | null;
  repeatRule: ChoreRepeatRule;
  repeatInterval: number;
  /** `rotation` applies only while the chore repeats. */
  assignment: 'single' | 'rotating';
  assigneeId: string | null;
  /** Starts with the member who has the current turn. */
  rotation: string[];
  photoRequired: boolean;
};

export function isRotating({
  assignment,
  repeatRule,
}: Pick<ChoreValues, 'assignment' | 'repeatRule'>): boolean {
  return assignment === 'rotating' && repeatRule !== 'none';
}

export function createChoreSchema(
  t: TFunction,
): z.ZodType<ChoreValues, ChoreValues> {
  return z
    .object({
      title: createTextSchema(t, LIMITS.title).min(
        1,
        t('editor.titleRequired', { ns: 'chores' }),
      ),
      notes: createTextSchema(t, LIMITS.notes),
      difficulty: z.number(),
      dueDate: z.string(),
      dueTime: z.string().nullable(),
      repeatRule: z.enum(REPEAT_RULES),
      repeatInterval: z.number(),
      assignment: z.enum(['single', 'rotating']),
      assigneeId: z.string().nullable(),
      rotation: z.array(z.string()),
      photoRequired: z.boolean(),
    })
    .refine((values) => !isRotating(values) || values.rotation.length > 0, {
      path: ['rotation'],
      message: t('editor.rotationRequired', { ns: 'chores' }),
    });
}

/** Returns `rotation` in the same cyclic order, starting with `userId` if it is included. */
export function startRotationAt(
  rotation: readonly string[],
  userId: string | null,
): string[] {
  const startIndex = Math.max(rotation.indexOf(userId ?? ''), 0);
  return [...rotation.slice(startIndex), ...rotation.slice(0, startIndex)];
}

/** Returns `rotation` with `userId` moved by `offset` positions. */
export function moveInRotation(
  rotation: readonly string[],
  userId: string,
  offset: number,
): string[] {
  const reordered = rotation.filter((id) => id !== userId);
  reordered.splice(rotation.indexOf(userId) + offset, 0, userId);
  return reordered;
}

interface NewChoreContext {
  dueDate: PlainDate;
  myId: string;
  memberIds: readonly string[];
}

export function createNewChoreValues(
  { dueDate, myId, memberIds }: NewChoreContext,
  {
    title = '',
    difficulty = 1,
    repeatRule = 'none',
    assigneeId = myId,
  }: ChorePrefill = {},
): ChoreValues {
  return {
    title,
    notes: '',
    difficulty,
    dueDate,
    dueTime: null,
    repeatRule,
    repeatInterval: 1,
    assignment: repeatRule === 'none' ? 'single' : 'rotating',
    assigneeId,
    rotation: startRotationAt(memberIds, assigneeId),
    photoRequired: false,
  };
}

/** `memberIds` is the rotation on offer for a chore that has none. */
export function toChoreValues(
  chore: Chore,
  memberIds: readonly string[],
): ChoreValues {
  const hasRotation = chore.rotation.length > 0;
  return {
    title: chore.title,
    notes: chore.notes,
    difficulty: chore.difficulty,
    dueDate: getDatePart(chore.dueAt),
    dueTime: getTimePart(chore.dueAt),
    repeatRule: chore.repeatRule,
    repeatInterval: chore.repeatInterval,
    assignment: hasRotation ? 'rotating' : 'single',
    assigneeId: chore.assigneeId,
    rotation: startRotationAt(
      hasRotation ? chore.rotation : memberIds,
      chore.assigneeId,
    ),
    photoRequired: chore.photoRequired,
  };
}

export function toChoreFields(values: ChoreValues): Required<ChorePatch> {
  const rotation = isRotating(values) ? values.rotation : [];
  return {
    title: values.title,
    notes: values.notes,
    difficulty: values.difficulty,
    dueAt: toWallClock(values.dueDate, values.dueTime),
    repeatRule: values.repeatRule,
    repeatInterval: values.repeatInterval,
    assigneeId: rotation[0] ?? values.assigneeId,
    rotation,
    rotationIndex: 0,
    photoRequired: values.photoRequired,
  };
}

/** Returns null when nothing changed. */
export function createChorePatch(
  original: ChoreValues,
  edited: ChoreValues,
): ChorePatch | null {
  return getChangedFields(toChoreFields(original), toChoreFields(edited), [
    ['rotation', 'rotationIndex', 'assigneeId'],
  ]);
}
