import { randomUUID } from 'node:crypto';

import type {
  Absence,
  Announcement,
  CalendarEvent,
  Chore,
  ChoreCompletion,
  Expense,
  ExpenseSeries,
  Home,
  Member,
  Settlement,
  ShoppingItem,
  User,
} from '@/api/types';
import { splitEqually } from '@/domain/split';

/** User ids, in join order. Ana is the admin and the signed-in user. */
export const ANA = '00000000-0000-4000-8000-00000000000a';
export const BEN = '00000000-0000-4000-8000-00000000000b';
export const CARA = '00000000-0000-4000-8000-00000000000c';
export const HOME_ID = '00000000-0000-4000-8000-000000000001';
export const TODAY = '2027-01-11';
/** Noon of `TODAY` in the time zone of the test process. */
export const NOW = new Date(`${TODAY}T12:00`).toISOString();

const CREATED_AT = '2027-01-04T09:00:00Z';
const CREATION = { createdBy: ANA, createdAt: CREATED_AT, deletedAt: null };

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: ANA,
    displayName: 'Ana',
    email: 'ana@example.com',
    avatarRef: null,
    createdAt: CREATED_AT,
    trialStartedAt: CREATED_AT,
    ...fields,
  };
}

export function buildHome(fields: Partial<Home> = {}): Home {
  return {
    id: HOME_ID,
    name: 'Flat 2',
    currency: 'EUR',
    timeZone: 'UTC',
    planType: 'housemate',
    coveredByUserId: null,
    inviteCode: 'K7M4QX',
    defaultSplit: [],
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    userId: randomUUID(),
    displayName: 'Dev',
    avatarRef: null,
    role: 'member',
    joinedAt: CREATED_AT,
    rejoinedAt: null,
    leftAt: null,
    ...fields,
  };
}

export function buildMembers(): Member[] {
  return [
    buildMember({ userId: ANA, displayName: 'Ana', role: 'admin' }),
    buildMember({ userId: BEN, displayName: 'Ben' }),
    buildMember({ userId: CARA, displayName: 'Cara' }),
  ];
}

export function buildChore(fields: Partial<Chore> = {}): Chore {
  return {
    id: randomUUID(),
    title: 'Take out the bins',
    notes: '',
    difficulty: 1,
    dueAt: TODAY,
    anchorDay: 11,
    repeatRule: 'none',
    repeatInterval: 1,
    assigneeId: ANA,
    rotation: [],
    rotationIndex: 0,
    photoRequired: false,
    status: 'pending',
    ...CREATION,
    ...fields,
  };
}

export function buildCompletion(
  fields: Partial<ChoreCompletion> = {},
): ChoreCompletion {
  return {
    id: randomUUID(),
    choreId: randomUUID(),
    dueAt: TODAY,
    doneBy: ANA,
    doneAt: NOW,
    difficulty: 1,
    assigneeId: ANA,
    advanced: true,
    photoRef: null,
    photoPending: false,
    deletedAt: null,
    ...fields,
  };
}

export function buildAbsence(fields: Partial<Absence> = {}): Absence {
  return {
    id: randomUUID(),
    userId: ANA,
    startDate: TODAY,
    endDate: TODAY,
    ...CREATION,
    ...fields,
  };
}

export function buildExpense(fields: Partial<Expense> = {}): Expense {
  const { amountMinor = 3000 } = fields;
  return {
    id: randomUUID(),
    title: 'Groceries',
    amountMinor,
    payerId: ANA,
    category: 'groceries',
    splitMode: 'equal',
    shares: splitEqually(amountMinor, [ANA, BEN, CARA]),
    date: TODAY,
    receiptRef: null,
    receiptPending: false,
    seriesId: null,
    updatedBy: null,
    updatedAt: null,
    deletedBy: null,
    ...CREATION,
    ...fields,
  };
}

export function buildSeries(
  fields: Partial<ExpenseSeries> = {},
): ExpenseSeries {
  const { amountMinor = 90000 } = fields;
  return {
    id: randomUUID(),
    title: 'Rent',
    amountMinor,
    payerId: ANA,
    category: 'rent',
    splitMode: 'equal',
    shares: splitEqually(amountMinor, [ANA, BEN, CARA]),
    repeatRule: 'monthly',
    anchorDay: 1,
    nextRunOn: '2027-02-01',
    status: 'active',
    ...CREATION,
    ...fields,
  };
}

export function buildSettlement(fields: Partial<Settlement> = {}): Settlement {
  return {
    id: randomUUID(),
    fromUserId: BEN,
    toUserId: ANA,
    amountMinor: 1000,
    at: NOW,
    deletedBy: null,
    ...CREATION,
    ...fields,
  };
}

export function buildItem(fields: Partial<ShoppingItem> = {}): ShoppingItem {
  return {
    id: randomUUID(),
    name: 'Milk',
    quantity: '',
    category: 'groceries',
    urgent: false,
    status: 'pending',
    addedBy: ANA,
    createdAt: CREATED_AT,
    purchaseId: null,
    purchasedBy: null,
    purchasedAt: null,
    deletedAt: null,
    ...fields,
  };
}

export function buildEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    id: randomUUID(),
    title: 'House meeting',
    startAt: `${TODAY}T19:00`,
    endAt: `${TODAY}T20:00`,
    allDay: false,
    type: 'meeting',
    location: '',
    notes: '',
    ...CREATION,
    ...fields,
  };
}

export function buildAnnouncement(
  fields: Partial<Announcement> = {},
): Announcement {
  return {
    id: randomUUID(),
    authorId: ANA,
    body: 'The plumber comes on Friday.',
    pinned: false,
    createdAt: CREATED_AT,
    editedAt: null,
    deletedAt: null,
    ...fields,
  };
}
