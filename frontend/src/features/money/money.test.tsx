/** @jest-environment ./test/server-environment.ts */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createHousehold, type Household } from '../../../test/household';
import { renderApp } from '../../../test/render-app';
import { TestApi, type TestUser } from '../../../test/test-api';
import { pressButton, pressControl } from '../../../test/user-actions';

const api = new TestApi(devServerUrl);

describe('with an expense that Maya paid for Jonas', () => {
  let household: Household;
  let expensePath: string;

  beforeEach(async () => {
    household = await createHousehold(api);
    const { home, maya, jonas, addExpense } = household;
    const id = await addExpense(maya, { title: 'Lunch', amountMinor: 2000 }, [
      jonas,
    ]);
    expensePath = `/homes/${home.id}/expenses/${id}`;
  });

  async function openMoney(user: TestUser): Promise<void> {
    await renderApp({ user, home: household.home });
    await pressControl('tab', /Money/);
  }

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
