import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/render-with-providers';
import { PhotoSourceSheet } from './photo-source-sheet';

it('passes the picked photo to onPick', async () => {
  const onPick = jest.fn();
  renderWithProviders(
    <PhotoSourceSheet isVisible onClose={jest.fn()} onPick={onPick} />,
    {
      photoPicker: {
        pickPhoto: (source) =>
          Promise.resolve({ status: 'picked', uri: `file:///${source}.jpg` }),
      },
    },
  );

  await userEvent.press(
    screen.getByRole('button', { name: 'Choose from library' }),
  );

  expect(onPick).toHaveBeenCalledWith('file:///library.jpg');
});

it('links to the system settings when the camera permission is denied', async () => {
  const openSettings = jest.fn();
  renderWithProviders(
    <PhotoSourceSheet isVisible onClose={jest.fn()} onPick={jest.fn()} />,
    {
      photoPicker: {
        pickPhoto: () => Promise.resolve({ status: 'permissionDenied' }),
      },
      openSettings,
    },
  );

  await userEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
  await userEvent.press(
    await screen.findByRole('button', { name: 'Open Settings' }),
  );

  expect(openSettings).toHaveBeenCalledTimes(1);
});
