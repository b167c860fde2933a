import { renderHook, waitFor } from '@testing-library/react-native';

import { useMagicLink } from '@/hooks/use-magic-link';
import { useDialogStore } from '@/store/dialog-store';
import { useSettingsStore } from '@/store/settings-store';
import { useTokenStore } from '@/store/token-store';

import { buildErrorReply } from '../support/fake-api';
import { buildUser } from '../support/fixtures';
import { setUpSignedOut } from '../support/test-account';

jest.mock('expo-linking', () => ({
  useLinkingURL: () => 'fablelamp://sign-in?token=link-1',
  parse: (url) => ({ queryParams: Object.fromEntries(new URL(url).searchParams) }),
}));

it('signs in on a cold start with the role chosen earlier', async () => {
  const { api } = await setUpSignedOut({
    'POST /auth/verify': { token: 'token-1', user: buildUser() },
  });
  useSettingsStore.setState({ signInRole: 'provider' });
  renderHook(useMagicLink);
  await waitFor(() => expect(useTokenStore.getState().token).toBe('token-1'));
  expect(api.requests[0].body).toMatchObject({ token: 'link-1', role: 'provider' });
});

it('explains a used link', async () => {
  await setUpSignedOut({ 'POST /auth/verify': buildErrorReply(401, 'invalid_code') });
  renderHook(useMagicLink);
  await waitFor(() => expect(useDialogStore.getState().dialog?.message).toMatch(/works once/));
});
