import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/render-with-providers';
import { ListRow } from './list-row';
import { SwipeRow } from './swipe-row';

it('deletes through the accessibility action', () => {
  const onDelete = jest.fn();
  renderWithProviders(
    <SwipeRow onDelete={onDelete}>
      {(actions) => <ListRow title="Milk" onPress={jest.fn()} {...actions} />}
    </SwipeRow>,
  );

  fireEvent(
    screen.getByRole('button', { name: 'Milk' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );

  expect(onDelete).toHaveBeenCalledTimes(1);
});
