/** @jest-environment ./test/server-environment.ts */
import { screen, waitFor } from '@testing-library/react-native';

import { addCalendarDays } from '@/domain/dates';

import { createHousehold, type Household } from '../../test/household';
import { renderApp } from '../../test/render-app';
import { TestApi } from '../../test/test-api';
import { enterText, pressButton, pressControl } from '../../test/user-actions';

const api = new TestApi(devServerUrl);

async function openTab({ maya, home }: Household, tab: string): Promise<void> {
  await renderApp({ user: maya, home });
  await pressControl('tab', tab);
}

/** Waits until the server's rows, as Jonas reads them, match `expectedRows`. */
async function expectServerRows(
  { jonas, home }: Household,
  expectedRows: object,
): Promise<void> {
  await waitFor(async () =>
    expect(await api.fetchRows(jonas, home)).toMatchObject(expectedRows),
  );
}

function getToday({ home }: Household): string {
  return home.createdAt.slice(0, 10);
}

function addChore(household: Household): Promise<string> {
  const { maya, jonas, home } = household;
  return api.createRow(maya, home, 'chores', {
    title: 'Bins',
    difficulty: 1,
    dueAt: getToday(household),
    repeatRule: 'weekly',
    rotation: [maya.id, jonas.id],
  });
}

function addItem({ jonas, home }: Household): Promise<string> {
  return api.createRow(jonas, home, 'shopping-items', {
    name: 'Milk',
    quantity: '',
    category: 'groceries',
    urgent: false,
  });
}

it('signs a new user in with a mailed code', async () => {
  const email = api.createEmail();
  await renderApp();

  await enterText('Email address', email);
  await pressButton('Send me a code');
  await screen.findByText('Check your inbox');
  await enterText('6-digit code', await api.fetchMailedCode(email));
  await enterText('Your name', 'Maya');
  await pressButton('Continue');

  expect(await screen.findByText('No homes yet')).toBeOnTheScreen();
});

describe('in a home of three', () => {
  let household: Household;

  beforeEach(async () => {
    household = await createHousehold(api);
  });

  it('adds a chore', async () => {
    await openTab(household, 'Chores');

    await pressButton(/Add a chore/);
    await enterText('What needs doing?', 'Vacuum');
    await pressButton('Save');

    await expectServerRows(household, { chores: [{ title: 'Vacuum' }] });
  });

  it('passes the turn when a rotating chore is marked done', async () => {
    await addChore(household);
    await openTab(household, 'Chores');

    await pressControl('checkbox', 'Mark Bins done');

    await expectServerRows(household, {
      chores: [
        {
          assigneeId: household.jonas.id,
          dueAt: addCalendarDays(getToday(household), 7),
        },
      ],
    });
  });

  it('splits a new expense equally', async () => {
    await openTab(household, 'Money');

    await pressButton(/Add an expense/);
    await enterText('Amount', '100');
    await enterText('What was it for?', 'Dinner');
    await pressButton('Save');

    const shares = [3334, 3333, 3333].map((shareMinor) => ({ shareMinor }));
    await expectServerRows(household, {
      expenses: [{ title: 'Dinner', amountMinor: 10_000, shares }],
    });
  });

  it("shows a housemate's new shopping item", async () => {
    await openTab(household, 'Shopping');
    await screen.findByText('Nothing on the list');

    await addItem(household);

    expect(
      await screen.findByRole('checkbox', { name: /Milk/ }),
    ).toBeOnTheScreen();
  });

  it('marks a ticked shopping item as purchased', async () => {
    await addItem(household);
    await openTab(household, 'Shopping');

    await pressControl('checkbox', /Milk/);

    await expectServerRows(household, {
      shoppingItems: [{ status: 'purchased', purchasedBy: household.maya.id }],
    });
  });
});

describe('in a home with a row of each kind', () => {
  let household: Household;

  beforeAll(async () => {
    household = await createHousehold(api);
    const { maya, jonas, home, addExpense, addSettlement } = household;
    const today = getToday(household);
    await addChore(household);
    await addItem(household);
    await addExpense(maya, { title: 'Dinner', amountMinor: 3000 });
    await addSettlement(jonas, maya, 500);
    await api.createRow(maya, home, 'announcements', { body: 'Plumber at 9' });
    await api.createRow(maya, home, 'events', {
      title: 'House meeting',
      type: 'meeting',
      allDay: true,
      startAt: addCalendarDays(today, -1),
      endAt: addCalendarDays(today, 1),
    });
  });

  afterEach(() => jest.restoreAllMocks());

  // Each row is the screen's heading, a tab, and the buttons that lead from the tab to the screen.
  it.each<[string, string, (string | RegExp)[]]>([
    ['To do today', 'Home', []],
    ['Announcements', 'Home', ['Announcements']],
    ['New announcement', 'Home', ['Announcements', 'New announcement']],
    ['Create home', 'Home', [/switch home/, /Create home/]],
    ['Join with code', 'Home', [/switch home/, /Join with code/]],
    ['Scan to join', 'Home', ['Home settings', /QR code/]],
    ['Home details', 'Home', ['Home settings', /Name, currency/]],
    ['Leave home', 'Home', ['Home settings', /Leave home/]],
    ['Delete account', 'Home', ['Home settings', /Account/, /Delete account/]],
    ['Membership', 'Home', ['Home settings', /Membership/]],
    ['Whose turn', 'Chores', [/^Bins/]],
    ['Edit chore', 'Chores', [/^Bins/, 'Edit']],
    ['Who did what', 'Chores', ['Who did what']],
    ['Time away', 'Chores', ['Away', /Add time away/]],
    ['Edit expense', 'Money', [/Dinner/, 'Edit']],
    ['Payment', 'Money', [/Jonas paid/]],
    ['Settle up', 'Money', ['Settle up: Jonas owes you']],
    ['All balances', 'Money', ['All balances']],
    ['Search', 'Money', ['Search expenses']],
    ['Insights', 'Money', ['Insights']],
    ['Repeating bills', 'Money', ['More', /Repeating bills/]],
    ['Import from Splitwise', 'Money', ['More', /Import from Splitwise/]],
    ['Edit item', 'Shopping', ['Options for Milk', /Edit/]],
    ['Edit event', 'Calendar', [/House meeting/, 'Edit']],
    ['Calendar link', 'Calendar', ['Calendar link']],
  ])(
    'opens "%s" from the %s tab without an error',
    async (heading, tab, buttonNames) => {
      const logError = jest.spyOn(console, 'error');
      const logWarning = jest.spyOn(console, 'warn');
      await openTab(household, tab);

      for (const name of buttonNames) {
        await pressButton(name);
      }

      await screen.findByRole('heading', { name: heading });
      expect([...logError.mock.calls, ...logWarning.mock.calls]).toEqual([]);
    },
  );
});
