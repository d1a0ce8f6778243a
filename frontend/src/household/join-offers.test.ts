import type { Chore, Member } from '@/api/types';

import { ANA, buildChore, buildMember } from '../../test/state/builders';

import { findJoinOffers, getOfferKey, type JoinOffer } from './join-offers';

const chore = buildChore({
  createdAt: '2027-01-05T12:00:00Z',
  rotation: [ANA],
});
const newMember = buildMember({
  userId: 'new',
  joinedAt: '2027-01-06T12:00:00Z',
});

function findChoreOffers(
  member: Member,
  answeredKeys: readonly string[] = [],
): JoinOffer<Chore>[] {
  return findJoinOffers([chore], (row) => row.rotation, [member], answeredKeys);
}

describe('findJoinOffers', () => {
  it('offers a member who joined after the row was created', () => {
    expect(findChoreOffers(newMember)).toEqual([
      { row: chore, userIds: ['new'] },
    ]);
  });

  it('does not offer a member who was left out at creation', () => {
    const earlierMember = { ...newMember, joinedAt: '2027-01-04T12:00:00Z' };

    expect(findChoreOffers(earlierMember)).toEqual([]);
  });

  it('does not offer a participant', () => {
    expect(findChoreOffers({ ...newMember, userId: ANA })).toEqual([]);
  });

  it('does not repeat an answered offer', () => {
    const answeredKeys = [getOfferKey(chore.id, newMember)];

    expect(findChoreOffers(newMember, answeredKeys)).toEqual([]);
  });

  it('offers a member who rejoined after the row was created', () => {
    const rejoinedMember = {
      ...newMember,
      joinedAt: '2027-01-04T12:00:00Z',
      rejoinedAt: '2027-02-01T12:00:00Z',
    };

    expect(findChoreOffers(rejoinedMember)).toHaveLength(1);
  });

  it('repeats an offer that was answered before the member rejoined', () => {
    const answeredKeys = [getOfferKey(chore.id, newMember)];
    const rejoinedMember = { ...newMember, rejoinedAt: '2027-02-01T12:00:00Z' };

    expect(findChoreOffers(rejoinedMember, answeredKeys)).toHaveLength(1);
  });
});
