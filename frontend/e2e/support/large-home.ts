import { splitEqually } from '../../src/domain/split';
import type { TestApi, TestHome, TestUser } from '../../test/test-api';
import { createCompletion } from './chore-rows';

const OTHER_MEMBER_NAMES = [
  'Bartholomew Featherstonehaugh-Okoro Jnr.',
  'Ines',
  'Kofi',
  'Lena',
  'Omar',
  'Ravi',
  'Sofia',
  'Tom',
  'Yuki',
  'Zoë',
];

/**
 * Creates a home of 12 members with 40-character names, long titles and an expense of 25,000,000.
 * Its dates assume that today is 12 January 2027.
 */
export async function createLargeHome(
  api: TestApi,
): Promise<{ user: TestUser; home: TestHome }> {
  const user = await api.createUser('Maya-Alexandrina Featherstonehaugh-Okoro');
  const author = await api.createUser(
    'Maximiliane Alexandra von Hohenzollern-S',
  );
  const members: [TestUser, ...TestUser[]] = [user, author];
  for (const name of OTHER_MEMBER_NAMES) {
    members.push(await api.createUser(name));
  }
  const memberIds = members.map(({ id }) => id);
  const home = await api.createHome(members, {
    name: 'The long yellow house on Wellington Road',
  });

  await api.createRow(user, home, 'expenses', {
    title: 'Deposit and agency fee for the house on Wellington Road',
    amountMinor: 2_500_000_000,
    date: '2027-01-11',
    payerId: user.id,
    category: 'rent',
    splitMode: 'equal',
    shares: splitEqually(2_500_000_000, memberIds),
  });
  const choreId = await api.createRow(author, home, 'chores', {
    title: 'Take the recycling, the glass and the garden waste out',
    notes: 'The blue bin goes out on even weeks, the brown one on odd weeks.',
    difficulty: 3,
    dueAt: '2027-01-03T18:30',
    repeatRule: 'weekly',
    rotation: memberIds,
  });
  await createCompletion(api, author, home, {
    choreId,
    dueAt: '2027-01-03T18:30',
  });
  await api.createRow(author, home, 'shopping-items', {
    name: 'Organic wholemeal spelt flour from the Saturday market',
    quantity: '12 bags of 1.5 kg',
    urgent: true,
  });
  await api.createRow(author, home, 'shopping-items', {
    name: 'Geschirrspülmaschinenreinigungstabletten',
    quantity: '25000000',
    category: 'cleaning',
  });
  await api.createRow(author, home, 'events', {
    title: 'House meeting about the heating bill and the garden shed',
    type: 'meeting',
    allDay: false,
    startAt: '2027-01-12T19:30',
    endAt: '2027-01-12T21:15',
    location: 'The big kitchen on the second floor, behind the laundry',
  });
  await api.createRow(author, home, 'absences', {
    userId: author.id,
    startDate: '2027-01-12',
    endDate: '2027-01-14',
  });
  await api.createRow(author, home, 'announcements', {
    body: 'The plumber comes on Friday between 9 and 11. He needs the key to the cellar, and the water will be off for an hour or two. Can someone let him in?',
    pinned: true,
  });
  return { user, home };
}
