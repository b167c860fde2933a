import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { VoiceSheet } from '@/components/narration/voice-sheet';
import { useSettingsStore } from '@/store/settings-store';

import { createAudioPlayer, getLatestPlayer } from '../../support/fake-audio';
import { renderScreen } from '../../support/render-screen';
import { setUpSignedIn } from '../../support/test-account';

const voiceRoutes = {
  'GET /voices': {
    items: [
      { id: 'standard', name: 'Wren', description: 'Clear', requiresPro: false },
      { id: 'warm', name: 'Alder', description: 'Low', requiresPro: true },
    ],
  },
};

async function renderSheet(plan, routes = voiceRoutes) {
  const context = await setUpSignedIn({ entitlement: { plan }, routes });
  return { ...context, ...(await renderScreen(() => <VoiceSheet onClose={jest.fn()} />)) };
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('stores the voice that a Pro account chooses', async () => {
  await renderSheet('pro');
  fireEvent.press(await screen.findByRole('radio', { name: 'Alder, Low' }));
  expect(useSettingsStore.getState().narrationVoice).toBe('warm');
});

it('leads a free account from a locked voice to the Paywall', async () => {
  const { getRoute } = await renderSheet('free');
  await pressButton('Alder · Pro, Low');
  expect(getRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'voices' } });
});

it('previews a locked voice', async () => {
  await renderSheet('free');
  await pressButton('Preview Alder');
  await waitFor(() =>
    expect(getLatestPlayer()).toMatchObject({
      source: { uri: 'file:///voice-previews/warm.mp3' },
      playing: true,
    }),
  );
});

it('stays open when the system refuses a preview during a call', async () => {
  const player = createAudioPlayer(null);
  jest.spyOn(player, 'play').mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  createAudioPlayer.mockReturnValueOnce(player);
  await renderSheet('free');
  await pressButton('Preview Alder');
  await waitFor(() => expect(player.release).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Preview Alder' })).toBeOnTheScreen();
});

it('says when a preview does not load', async () => {
  const { services } = await renderSheet('free');
  services.files.downloadFile.mockRejectedValue(new Error('Network error'));
  await pressButton('Preview Alder');
  expect(await screen.findByText(/That preview didn’t load/)).toBeOnTheScreen();
});

it('offers Retry when the voices do not load', async () => {
  await renderSheet('free', {});
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
