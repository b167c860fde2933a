import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '@/create-app';

import { setUpSignedOut } from './support/test-account';

jest.mock('expo-linking', () => ({ useLinkingURL: () => null }));

it('opens after Retry when the storage could not be read', async () => {
  const App = createApp((await setUpSignedOut()).services);
  await AsyncStorage.getItem.withImplementation(
    () => Promise.reject(new Error('I/O error')),
    async () => {
      render(<App />);
      await screen.findByText('Fablelamp didn’t open');
    },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Every child is the hero')).toBeOnTheScreen();
});
