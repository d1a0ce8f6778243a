import type { Chore } from '@/api/types';
import { compareStrings } from '@/domain/text';

/** Orders chores by due date, then by title. */
export function compareDueOrder(left: Chore, right: Chore): number {
  return (
    compareStrings(left.dueAt, right.dueAt) ||
    compareStrings(left.title, right.title)
  );
}
