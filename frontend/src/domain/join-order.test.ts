import { compareJoinOrder } from './join-order';

it.each([
  ['whole seconds before fractions', '09:00:00Z', '09:00:00.5Z'],
  ['microseconds', '09:00:00.000001Z', '09:00:00.000002Z'],
])('orders by join time with %s', (_name, earlierTime, laterTime) => {
  const earlier = { userId: 'b', joinedAt: `2027-01-11T${earlierTime}` };
  const later = { userId: 'a', joinedAt: `2027-01-11T${laterTime}` };

  expect([later, earlier].sort(compareJoinOrder)).toEqual([earlier, later]);
});

it('orders equal join times by user id', () => {
  const first = { userId: 'a', joinedAt: '2027-01-11T09:00:00Z' };
  const second = { ...first, userId: 'b' };

  expect([second, first].sort(compareJoinOrder)).toEqual([first, second]);
});
