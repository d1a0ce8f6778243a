import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { ShoppingItem } from '@/api/types';
import { SwipeRow } from '@/components/swipe-row';
import type { Services } from '@/services/services';
import { StateProvider } from '@/state/state-provider';

import { renderWithProviders } from '../../../test/render-with-providers';
import { ANA, BEN, buildItem, NOW } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { ShoppingScreen } from './shopping-screen';

// Each render of an item's row renders one SwipeRow, so the spy counts row renders.
jest.mock('@/components/swipe-row', () => ({
  SwipeRow: jest.fn(({ children }: ComponentProps<typeof SwipeRow>) =>
    children({}),
  ),
}));

// Jest has no layout, and a list whose rows measure zero mounts all of them.
beforeAll(() => {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_, onSuccess) => onSuccess(0, 0, 390, 56));
});

async function renderShopping(
  shoppingItems: ShoppingItem[],
  services: Partial<Services> = {},
): Promise<TestDevice> {
  const device = await createTestDevice({ shoppingItems });
  renderWithProviders(
    <StateProvider manager={device.manager}>
      <ShoppingScreen />
    </StateProvider>,
    services,
  );
  await act(flushTasks);
  return device;
}

async function pressCheckbox(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await act(flushTasks);
}

async function submitText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Add an item'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Add to list' }));
  await act(flushTasks);
}

describe('ticking an item', () => {
  it.each([
    ['pending', {}],
    [
      'purchased',
      {
        status: 'purchased',
        purchaseId: ANA,
        purchasedBy: ANA,
        purchasedAt: NOW,
      },
    ],
  ] as const)(
    'renders at most two rows beside 19,990 %s items',
    async (_, fields) => {
      const device = await renderShopping(
        Array.from({ length: 20_000 }, (__, index) =>
          buildItem({ name: `Item ${index}`, ...(index >= 10 && fields) }),
        ),
      );
      expect(screen.getAllByText(/^Item /).length).toBeGreaterThan(4);
      jest.mocked(SwipeRow).mockClear();

      await pressCheckbox('Item 0');

      expect(device.getRows('shoppingItems')[0]?.status).toBe('purchased');
      expect(jest.mocked(SwipeRow).mock.calls.length).toBeLessThanOrEqual(2);
    },
  );

  it('shows the tick before the row moves to Purchased', async () => {
    await renderShopping([buildItem()]);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Milk' }));

    expect(screen.getByRole('checkbox', { name: /Milk/ })).toBeChecked();
    expect(screen.queryByText('Purchased · 1')).not.toBeOnTheScreen();
    expect(await screen.findByText('Purchased · 1')).toBeOnTheScreen();
  });

  it('unticks an item that has not moved yet', async () => {
    const device = await renderShopping([buildItem()]);
    await pressCheckbox('Milk');

    await pressCheckbox(/Milk/);

    expect(device.getRows('shoppingItems')[0]?.status).toBe('pending');
  });

  it('plays haptic feedback', async () => {
    const haptics = { playSelection: jest.fn(), playSuccess: jest.fn() };
    await renderShopping([buildItem()], { haptics });

    await pressCheckbox('Milk');

    expect(haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  it('names the purchase that an untick reverts', async () => {
    const device = await renderShopping([
      buildItem({
        status: 'purchased',
        purchaseId: 'seen-purchase',
        purchasedBy: BEN,
        purchasedAt: NOW,
      }),
    ]);

    await pressCheckbox('Milk');

    expect(device.getQueuedWrites()).toMatchObject([
      { body: { status: 'pending', purchaseId: 'seen-purchase' } },
    ]);
  });

  it('keeps a purchase while its name is pending again', async () => {
    const device = await renderShopping([
      buildItem({ name: 'Lemons' }),
      buildItem({
        name: 'Lemon',
        status: 'purchased',
        purchaseId: 'old-purchase',
        purchasedBy: BEN,
        purchasedAt: NOW,
      }),
    ]);

    await pressCheckbox('Lemon');

    expect(device.getQueuedWrites()).toEqual([]);
    expect(screen.getByText('Already on the list: Lemon')).toBeOnTheScreen();
  });
});

describe('quick-add', () => {
  it('marks the item urgent with the flag button', async () => {
    const device = await renderShopping([]);

    await pressCheckbox('Urgent');
    await submitText('bin bags');

    expect(device.getRows('shoppingItems')).toMatchObject([
      { name: 'Bin bags', category: 'cleaning', urgent: true },
    ]);
  });

  it('adds no duplicate of a pending item', async () => {
    const device = await renderShopping([buildItem({ name: 'Lemons' })]);

    await submitText('lemon');

    expect(device.getQueuedWrites()).toEqual([]);
    expect(screen.getByText('Already on the list: Lemons')).toBeOnTheScreen();
  });

  it('gives a pending item the newly typed quantity', async () => {
    const device = await renderShopping([buildItem({ name: 'Lemons' })]);

    await submitText('4 lemons');

    expect(device.getRows('shoppingItems')).toMatchObject([{ quantity: '4' }]);
  });

  it('keeps a name that exceeds the limit in the field, with an error', async () => {
    const device = await renderShopping([]);

    await submitText('a'.repeat(61));

    expect(device.getQueuedWrites()).toEqual([]);
    expect(screen.getByDisplayValue('a'.repeat(61))).toBeOnTheScreen();
    expect(screen.getByText(/Keep the name to 60/)).toBeOnTheScreen();
  });

  it('restores the text when the write cannot be stored', async () => {
    const device = await renderShopping([]);
    jest
      .spyOn(device.storage, 'multiSet')
      .mockRejectedValue(new Error('disk is full'));

    await submitText('2 lemons');

    expect(screen.getByDisplayValue('2 lemons')).toBeOnTheScreen();
  });
});
