import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { DigitField } from '@/components/ui/digit-field';
import { Notice } from '@/components/ui/notice';
import { Sheet, waitForSheetDismissal } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { PIN_DIGIT_COUNT, unlockWithPin } from '@/services/child-lock';
import { formatPlaybackTime } from '@/services/narration/timings';
import { useChildLockStore } from '@/store/child-lock-store';
import { showDialog } from '@/store/dialog-store';
import { removeToken } from '@/store/token-store';

function useRemainingDelayMs(): number {
  const retryAt = useChildLockStore((lock) => lock.retryAt);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return Math.max(retryAt - now, 0);
}

/** Drops only the token: the stories and unsent edits stay, hidden until their owner signs in. */
async function offerSignIn(): Promise<void> {
  await waitForSheetDismissal();
  const actionId = await showDialog({
    title: 'Sign in to reset your PIN',
    message: 'You’ll need a connection and the code that we email you. Your stories are kept.',
    actions: [{ id: 'sign-in', label: 'Sign in again' }],
  });
  if (actionId) await removeToken();
}

export function UnlockSheet({ onClose }: { onClose: () => void }) {
  const [digits, setDigits] = useState('');
  const remainingDelayMs = useRemainingDelayMs();
  const attempt = useMutation({ mutationFn: unlockWithPin, onSettled: () => setDigits('') });
  const hasFailed = attempt.data === false || attempt.isError;

  function changeDigits(nextDigits: string) {
    if (attempt.isPending) return;
    setDigits(nextDigits);
    if (nextDigits.length === PIN_DIGIT_COUNT) attempt.mutate(nextDigits);
    else attempt.reset();
  }

  return (
    <Sheet title="Enter your PIN" onClose={onClose}>
      {remainingDelayMs > 0 ? (
        <>
          <Notice kind="error" icon="time" message="Too many wrong tries." />
          <Text variant="label" isCentered>
            Try again in {formatPlaybackTime(remainingDelayMs)}
          </Text>
        </>
      ) : (
        <DigitField
          isSecret
          label="PIN"
          digitCount={PIN_DIGIT_COUNT}
          value={digits}
          onChange={changeDigits}
          error={hasFailed ? 'That PIN didn’t work.' : undefined}
        />
      )}
      <Button
        variant="link"
        label="Forgot your PIN?"
        onPress={() => {
          onClose();
          void offerSignIn();
        }}
      />
    </Sheet>
  );
}
