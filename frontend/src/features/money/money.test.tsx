/** @jest-environment ./test/server-environment.ts */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createHousehold, type Household } from '../../../test/household';
import { renderApp } from '../../../test/render-app';
import { TestApi, type TestUser } from '../../../test/test-api';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../test/user-actions';

const api = new TestApi(devServerUrl);

let household: Household;

beforeEach(async () => {
  household = await createHousehold(api);
});

async function openMoney(user: TestUser): Promise<void> {
  await renderApp({ user, home: household.home });
  await pressControl('tab', /Money/);
}

async function pressRadio(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

describe('with the editor of a new expense open', () => {
  beforeEach(async () => {
    await openMoney(household.maya);
    await pressButton(/Add an expense/);
  });

  it('saves an expense from an amount and a title alone', async () => {
    const { home, maya, jonas, priya } = household;
    await enterText('Amount', '9');
    await enterText('What was it for?', 'Milk');

    await pressButton('Save');

    await waitFor(async () =>
      expect((await api.fetchRows(maya, home)).expenses).toMatchObject([
        {
          title: 'Milk',
          payerId: maya.id,
          shares: [maya, jonas, priya].map(({ id }) => ({
            userId: id,
            shareMinor: 300,
          })),
        },
      ]),
    );
  });

  it('derives the category from the title', async () => {
    await enterText('What was it for?', 'Internet');

    expect(
      await screen.findByRole('radio', { name: 'Utilities', checked: true }),
    ).toBeOnTheScreen();
  });

  it('keeps a selected category when the title changes', async () => {
    await pressRadio('Groceries');

    await enterText('What was it for?', 'Rent');

    expect(screen.getByRole('radio', { name: 'Groceries' })).toBeChecked();
  });

  it('still lists a participant who leaves the home', async () => {
    const { home, priya } = household;
    await screen.findByRole('checkbox', { name: 'Priya' });
    await pressButton(/^Paid by, /);
    await screen.findByRole('radio', { name: 'Priya' });

    await api.sendRequest(priya, 'POST', `/homes/${home.id}/leave`, {});

    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: 'Priya' })).toBeNull(),
    );
    await pressRadio('You');
    expect(
      await screen.findByRole('checkbox', { name: 'Priya' }),
    ).toBeChecked();
  });

  it('asks before discarding a typed amount', async () => {
    await enterText('Amount', '9');

    await pressButton('Close');

    expect(
      await screen.findByRole('button', { name: 'Keep editing' }),
    ).toBeOnTheScreen();
  });

  it('disables Save while the custom amounts exceed the total', async () => {
    await enterText('Amount', '30');
    await pressRadio('Custom amounts');

    await enterText('Amount for you', '30.01');

    await screen.findByText('€0.01 over');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('with an expense that Maya paid for Jonas', () => {
  let expensePath: string;

  beforeEach(async () => {
    const { home, maya, jonas, addExpense } = household;
    const id = await addExpense(maya, { title: 'Lunch', amountMinor: 2000 }, [
      jonas,
    ]);
    expensePath = `/homes/${home.id}/expenses/${id}`;
  });

  it('offers no edit or delete to another member', async () => {
    await openMoney(household.jonas);

    await pressButton(/Lunch/);

    await screen.findByText('Added by Maya');
    expect(
      screen.queryByRole('button', { name: /^(Edit|Delete expense)$/ }),
    ).toBeNull();
  });

  it('keeps a concurrent change to a field that the editor did not touch', async () => {
    const { home, maya } = household;
    await openMoney(maya);
    await pressButton(/Lunch/);
    await pressButton('Edit');
    const titleField = await screen.findByLabelText('What was it for?');
    await api.sendRequest(maya, 'PATCH', expensePath, {
      category: 'groceries',
    });

    fireEvent.changeText(titleField, 'Picnic');
    await pressButton('Save');

    await waitFor(async () =>
      expect((await api.fetchRows(maya, home)).expenses).toMatchObject([
        { title: 'Picnic', category: 'groceries' },
      ]),
    );
  });

  it('disables Save when the expense is deleted during an edit', async () => {
    await openMoney(household.maya);
    await pressButton(/Lunch/);
    await pressButton('Edit');

    await api.sendRequest(household.maya, 'DELETE', expensePath);

    expect(
      await screen.findByRole('button', { name: 'Save', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('restores a deleted expense from the feed', async () => {
    const { home, maya } = household;
    await api.sendRequest(maya, 'DELETE', expensePath);
    await openMoney(maya);
    await pressButton(/Lunch/);

    await pressButton(/Restore expense/);

    await waitFor(async () =>
      expect((await api.fetchRows(maya, home)).expenses).toMatchObject([
        { deletedAt: null },
      ]),
    );
  });

  it('warns before a delete changes the balance of a former member', async () => {
    const { home, maya, jonas, addSettlement } = household;
    await addSettlement(jonas, maya, 2000);
    await api.sendRequest(jonas, 'POST', `/homes/${home.id}/leave`, {});
    await openMoney(maya);
    await pressButton(/Lunch/);

    await pressButton('Delete expense');

    expect(
      await screen.findByText(
        /^Jonas has left this home, and will be owed €20.00/,
      ),
    ).toBeOnTheScreen();
  });

  it('keeps a typed payment amount when a party changes', async () => {
    await openMoney(household.maya);
    await pressButton('Settle up: Jonas owes you');
    await enterText('Amount', '5');

    await pressButton(/^From, /);
    await pressRadio('Priya');

    await screen.findByRole('button', { name: 'From, Priya' });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  it('warns before a second payment of the same amount', async () => {
    const { maya, jonas, addSettlement } = household;
    await addSettlement(jonas, maya, 1000);
    await openMoney(maya);
    await pressButton('Settle up: Jonas owes you');

    await pressButton('Record payment');

    expect(
      await screen.findByText(/^Jonas paid you €10.00 on .*recorded by Jonas/),
    ).toBeOnTheScreen();
  });
});

describe('with a monthly bill that Priya pays', () => {
  beforeEach(async () => {
    await household.addExpense(household.priya, {
      title: 'Internet',
      amountMinor: 1200,
      repeatRule: 'monthly',
    });
  });

  it('adds a new member to the series when the offer is accepted', async () => {
    const { home, maya, jonas, priya } = household;
    const theo = await api.createUser('Theo');
    await api.joinHome(theo, home);
    await openMoney(maya);
    await screen.findByText('Add Theo to “Internet”?');

    await pressButton('Add');

    await waitFor(async () =>
      expect((await api.fetchRows(maya, home)).expenseSeries).toMatchObject([
        {
          shares: [maya, jonas, priya, theo].map(({ id }) => ({
            userId: id,
            shareMinor: 300,
          })),
        },
      ]),
    );
  });

  it('resumes the series with another payer after Priya is removed', async () => {
    const { home, maya, jonas, priya } = household;
    await api.sendRequest(
      maya,
      'DELETE',
      `/homes/${home.id}/members/${priya.id}`,
    );
    await openMoney(maya);
    await pressButton('Review');
    await pressButton(/Needs review/);
    await pressButton(/^Paid by, /);
    await pressRadio('Jonas');

    await pressButton('Save');

    await waitFor(async () =>
      expect((await api.fetchRows(maya, home)).expenseSeries).toMatchObject([
        { status: 'active', payerId: jonas.id },
      ]),
    );
  });
});
