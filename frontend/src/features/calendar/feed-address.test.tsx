import { renderWithProviders } from '../../../test/render-with-providers';
import { pressButton } from '../../../test/user-actions';
import { FeedAddress } from './feed-address';

it('opens the link as a webcal subscription', async () => {
  const openUrl = jest.fn().mockResolvedValue(undefined);
  renderWithProviders(<FeedAddress url="https://api.invalid/feed.ics" />, {
    openUrl,
  });

  await pressButton('Add to my calendar');

  expect(openUrl).toHaveBeenCalledWith('webcal://api.invalid/feed.ics');
});
