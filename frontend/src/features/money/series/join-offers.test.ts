import { ANA, buildMember, buildSeries } from '../../../../test/state/builders';

import { findJoinOffers, getOfferKey } from './join-offers';

const series = buildSeries({
  createdAt: '2027-01-05T12:00:00Z',
  shares: [{ userId: ANA, shareMinor: 3000 }],
});
const newMember = buildMember({
  userId: 'new',
  joinedAt: '2027-01-06T12:00:00Z',
});

describe('findJoinOffers', () => {
  it('offers a member who joined after the series was created', () => {
    expect(findJoinOffers([series], [newMember], [])).toEqual([
      { series, userIds: ['new'] },
    ]);
  });

  it('does not offer a member who was left out at creation', () => {
    const earlierMember = { ...newMember, joinedAt: '2027-01-04T12:00:00Z' };

    expect(findJoinOffers([series], [earlierMember], [])).toEqual([]);
  });

  it('does not offer a participant', () => {
    const participant = { ...newMember, userId: ANA };

    expect(findJoinOffers([series], [participant], [])).toEqual([]);
  });

  it('does not repeat an answered offer', () => {
    const answeredKeys = [getOfferKey(series.id, 'new')];

    expect(findJoinOffers([series], [newMember], answeredKeys)).toEqual([]);
  });
});
