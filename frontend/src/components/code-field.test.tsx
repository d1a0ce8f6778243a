import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/render-with-providers';
import { CodeField } from './code-field';

function enterText(
  kind: 'numeric' | 'alphanumeric',
  value: string,
  text: string,
): jest.Mock {
  const onComplete = jest.fn();
  renderWithProviders(
    <CodeField
      kind={kind}
      label="Code"
      value={value}
      onChangeText={jest.fn()}
      onComplete={onComplete}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return onComplete;
}

it('accepts a numeric code pasted with a space', () => {
  expect(enterText('numeric', '', '123 456')).toHaveBeenCalledWith('123456');
});

it('converts an invite code to upper case', () => {
  expect(enterText('alphanumeric', '', 'k7m 4qx')).toHaveBeenCalledWith(
    'K7M4QX',
  );
});

it('replaces earlier input with a complete pasted code', () => {
  expect(enterText('numeric', '99', '99123 456')).toHaveBeenCalledWith(
    '123456',
  );
});

it('does not complete again when a seventh character is typed', () => {
  expect(enterText('numeric', '123456', '1234567')).not.toHaveBeenCalled();
});
