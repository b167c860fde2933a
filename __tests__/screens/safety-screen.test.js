import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { SafetyScreen } from '@/screens/safety-screen';
import { useDialogStore } from '@/store/dialog-store';

import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('says how to reach 988 on a device without a dialer', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await setUpSignedIn();
  await renderScreen(SafetyScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Call 988' }));
  await waitFor(() =>
    expect(useDialogStore.getState().dialog?.title).toBe('Call or text 988 from a phone'),
  );
});
