import { parse, useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';

import { convertToApiError } from '@/services/api/api-error';
import { signIn } from '@/services/session';
import { showDialog } from '@/store/dialog-store';
import { useTokenStore } from '@/store/token-store';

async function signInWithLink(token: string): Promise<void> {
  const error = await signIn({ token }).then(() => null, convertToApiError);
  if (!error) return;
  const actionId = await showDialog({
    title: 'That link didn’t sign you in',
    message: error.isTemporary
      ? error.message
      : 'A link works once, for 10 minutes. Ask for a new email and try again.',
    actions: error.isTemporary ? [{ id: 'retry', label: 'Retry' }] : [],
    cancelLabel: 'OK',
  });
  if (actionId === 'retry') await signInWithLink(token);
}

/** Signs in from `fablelamp://sign-in?token=…`, on a cold start too. */
export function useMagicLink(): void {
  const url = useLinkingURL();
  useEffect(() => {
    const token = url ? parse(url).queryParams?.token : undefined;
    if (typeof token === 'string' && !useTokenStore.getState().token) void signInWithLink(token);
  }, [url]);
}
