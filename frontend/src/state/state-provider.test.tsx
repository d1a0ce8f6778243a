import { act, render, screen } from '@testing-library/react-native';
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { ShoppingItem } from '@/api/types';

import { ANA, buildExpense, buildItem } from '../../test/state/builders';
import { flushTasks } from '../../test/state/manual-clock';
import {
  createTestDevice,
  type TestDevice,
} from '../../test/state/test-device';
import { useBalances, useHome } from './hooks/use-home';
import { useRowPhoto } from './hooks/use-photo';
import { usePreference } from './hooks/use-preference';
import { useRows, useRowStatus } from './hooks/use-rows';
import { useToday } from './hooks/use-today';
import { StateProvider } from './state-provider';

async function renderOnDevice(
  device: TestDevice,
  element: ReactElement,
): Promise<void> {
  render(<StateProvider manager={device.manager}>{element}</StateProvider>);
  await act(flushTasks);
}

function purchaseItem(device: TestDevice, { id }: ShoppingItem): Promise<void> {
  return act(() =>
    device.enqueueWrites({
      type: 'setShoppingItemStatus',
      id,
      body: { status: 'purchased', purchaseId: id },
    }),
  );
}

it('re-renders only the purchased row of a list', async () => {
  const milk = buildItem();
  const device = await createTestDevice({
    shoppingItems: [
      milk,
      buildItem({ name: 'Rice' }),
      buildItem({ name: 'Tea' }),
    ],
  });
  const onRowRender = jest.fn();
  const Row = memo(function Row({ item }: { item: ShoppingItem }) {
    onRowRender(item.name, useRowStatus('shoppingItems', item.id));
    return null;
  });
  function List(): ReactElement[] {
    return useRows('shoppingItems').map((item) => (
      <Row key={item.id} item={item} />
    ));
  }
  await renderOnDevice(device, <List />);
  onRowRender.mockClear();

  await purchaseItem(device, milk);

  expect(onRowRender.mock.calls).toEqual([['Milk', 'pending']]);
});

it('does not re-render balances when an item is purchased', async () => {
  const milk = buildItem();
  const device = await createTestDevice({
    shoppingItems: [milk],
    expenses: [buildExpense()],
  });
  const onRender = jest.fn();
  function Balances(): null {
    onRender(useBalances());
    return null;
  }
  await renderOnDevice(device, <Balances />);
  onRender.mockClear();

  await purchaseItem(device, milk);

  expect(onRender).not.toHaveBeenCalled();
});

it('keeps the last home for a screen that is still mounted after sign-out', async () => {
  const device = await createTestDevice();
  function HomeName(): ReactElement {
    return <Text>{useHome().name}</Text>;
  }
  await renderOnDevice(device, <HomeName />);

  await act(() => device.manager.signOut());

  expect(screen.getByText('Flat 2')).toBeOnTheScreen();
});

it("updates today's date when the app returns on a later day", async () => {
  const device = await createTestDevice();
  function Today(): ReactElement {
    return <Text>{useToday()}</Text>;
  }
  await renderOnDevice(device, <Today />);

  device.clock.time += 24 * 60 * 60 * 1000;
  await act(async () => device.connectivity.enterForeground());

  expect(screen.getByText('2027-01-12')).toBeOnTheScreen();
});

it('prefers a stored false to the default of a preference', async () => {
  const device = await createTestDevice();
  device.session.account.updateFields({ preferences: { reminders: false } });
  await device.restartApp();
  function Preference(): ReactElement {
    return <Text>{String(usePreference('reminders', true)[0])}</Text>;
  }

  await renderOnDevice(device, <Preference />);

  expect(screen.getByText('false')).toBeOnTheScreen();
});

describe('useRowPhoto', () => {
  function Receipt(): ReactElement {
    const { status, source } = useRowPhoto(useRows('expenses')[0], 'thumbnail');
    return (
      <Text>
        {[status, source?.uri, source?.headers?.Authorization].join(' ')}
      </Text>
    );
  }

  it("returns the server's copy with the session's token", async () => {
    const device = await createTestDevice({
      expenses: [buildExpense({ receiptRef: 'ref' })],
    });

    await renderOnDevice(device, <Receipt />);

    expect(
      screen.getByText(
        `ready http://api.invalid/media/ref?size=thumbnail Bearer ${device.sessionStore.token}`,
      ),
    ).toBeOnTheScreen();
  });

  it('returns the local file while the photo waits for upload', async () => {
    const expense = buildExpense();
    const device = await createTestDevice({ expenses: [expense] });
    await device.store.enqueueWithPhoto(
      { type: 'updateExpense', id: expense.id, body: {} },
      'file:///picked.jpg',
    );

    await renderOnDevice(device, <Receipt />);

    expect(
      screen.getByText(new RegExp(`^uploading file:///${ANA}/`)),
    ).toBeOnTheScreen();
  });

  it('reports a photo that is still on another device', async () => {
    const device = await createTestDevice({
      expenses: [buildExpense({ receiptPending: true })],
    });

    await renderOnDevice(device, <Receipt />);

    expect(screen.getByText('pendingElsewhere')).toBeOnTheScreen();
  });
});
