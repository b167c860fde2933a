import { fireEvent, screen } from '@testing-library/react-native';

import { StoryTypeScreen } from '@/screens/story-type-screen';

import { buildErrorReply } from '../support/fake-api';
import { renderScreen } from '../support/render-screen';
import { buildList } from '../support/sync-routes';
import { setUpSignedIn } from '../support/test-account';

it('shows a waitlist joined on another device', async () => {
  await setUpSignedIn({ routes: { 'GET /waitlist': buildList([{ mode: 'worlds' }]) } });
  await renderScreen(StoryTypeScreen);
  expect(await screen.findByText('On the list ✓')).toBeOnTheScreen();
});

it('reverts a failed join and shows the error', async () => {
  await setUpSignedIn({
    routes: { 'POST /waitlist': buildErrorReply(503, 'unavailable', 'Try again soon.') },
  });
  await renderScreen(StoryTypeScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Join waitlist for Story Worlds' }));
  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
  expect(screen.queryByText('On the list ✓')).toBeNull();
});
