import { createI18n } from '@/i18n/create-i18n';

import { ANA, BEN, buildChore, CARA } from '../../../test/state/builders';
import {
  createChorePatch,
  createChoreSchema,
  moveInRotation,
  toChoreValues,
} from './chore-form';

const MEMBER_IDS = [ANA, BEN, CARA];

const values = toChoreValues(
  buildChore({
    repeatRule: 'weekly',
    rotation: MEMBER_IDS,
    rotationIndex: 1,
    assigneeId: BEN,
  }),
  MEMBER_IDS,
);

describe('toChoreValues', () => {
  it('starts the rotation with the current assignee', () => {
    expect(values.rotation).toEqual([BEN, CARA, ANA]);
  });
});

describe('createChorePatch', () => {
  it('returns null without a change', () => {
    expect(createChorePatch(values, values)).toBeNull();
  });

  it('leaves the date and the turn out of a title edit', () => {
    expect(createChorePatch(values, { ...values, title: 'Bins' })).toEqual({
      title: 'Bins',
    });
  });

  it('sends the whole assignment after a change of order', () => {
    const rotation = moveInRotation(values.rotation, CARA, -1);

    expect(createChorePatch(values, { ...values, rotation })).toEqual({
      rotation: [CARA, BEN, ANA],
      rotationIndex: 0,
      assigneeId: CARA,
    });
  });

  it('clears the rotation of a chore that stops repeating', () => {
    expect(createChorePatch(values, { ...values, repeatRule: 'none' })).toEqual(
      { repeatRule: 'none', rotation: [], rotationIndex: 0, assigneeId: BEN },
    );
  });
});

describe('createChoreSchema', () => {
  const schema = createChoreSchema(createI18n().t);

  it.each([
    [{ title: '  ' }, 'Give the chore a name.'],
    [{ title: 'x'.repeat(81) }, 'Use at most 80 characters.'],
    [{ rotation: [] }, 'Choose who takes turns.'],
  ])('rejects %j', (fields, expectedMessage) => {
    const { error } = schema.safeParse({ ...values, ...fields });

    expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
  });
});
