import { fireEvent, screen } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { renderWithProviders } from '../../test/render-with-providers';
import { ListRow } from './list-row';
import { SwipeRow } from './swipe-row';

function renderRow(onDelete: () => void): void {
  renderWithProviders(
    <SwipeRow onDelete={onDelete}>
      {(actions) => <ListRow title="Milk" onPress={jest.fn()} {...actions} />}
    </SwipeRow>,
  );
}

function completeSwipe(): void {
  fireEvent(screen.UNSAFE_getByType(ReanimatedSwipeable), 'swipeableOpen');
}

it('deletes after a swipe', () => {
  const onDelete = jest.fn();
  renderRow(onDelete);

  completeSwipe();

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('discards the gesture state of a swiped row', () => {
  renderRow(jest.fn());
  const swipeable = screen.UNSAFE_getByType(ReanimatedSwipeable);

  completeSwipe();

  expect(screen.UNSAFE_getByType(ReanimatedSwipeable) === swipeable).toBe(
    false,
  );
});

it('deletes through the accessibility action', () => {
  const onDelete = jest.fn();
  renderRow(onDelete);

  fireEvent(
    screen.getByRole('button', { name: 'Milk' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );

  expect(onDelete).toHaveBeenCalledTimes(1);
});
