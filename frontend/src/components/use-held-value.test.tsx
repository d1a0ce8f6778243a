import { act, renderHook } from '@testing-library/react-native';

import { useHeldValue } from './use-held-value';

const OLD_ORDER = ['Milk', 'Rice'];
const NEW_ORDER = ['Rice', 'Milk'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderHeldOrder(): {
  getOrder: () => string[];
  setOrder: (order: string[]) => void;
  holdOrder: () => void;
} {
  const { result, rerender } = renderHook(useHeldValue<string[]>, {
    initialProps: OLD_ORDER,
  });
  return {
    getOrder: () => result.current[0],
    setOrder: rerender,
    holdOrder: () => act(result.current[1]),
  };
}

it('follows the value while nothing holds it', () => {
  const { getOrder, setOrder } = renderHeldOrder();

  setOrder(NEW_ORDER);

  expect(getOrder()).toBe(NEW_ORDER);
});

it('keeps the value while taps follow each other', () => {
  const { getOrder, setOrder, holdOrder } = renderHeldOrder();
  holdOrder();
  setOrder(NEW_ORDER);

  act(() => jest.advanceTimersByTime(300));
  holdOrder();
  act(() => jest.advanceTimersByTime(300));

  expect(getOrder()).toBe(OLD_ORDER);
});

it('catches up after the last tap', () => {
  const { getOrder, setOrder, holdOrder } = renderHeldOrder();
  holdOrder();
  setOrder(NEW_ORDER);

  act(() => jest.runOnlyPendingTimers());

  expect(getOrder()).toBe(NEW_ORDER);
});
