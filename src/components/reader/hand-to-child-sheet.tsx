import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { DigitField } from '@/components/ui/digit-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { hasSavedPin, lockToStory, PIN_DIGIT_COUNT, savePin } from '@/services/child-lock';

/** Asks twice, because a mistyped PIN would lock its owner out. */
function NewPinForm({ onSaved }: { onSaved: () => void }) {
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [digits, setDigits] = useState('');
  const [hasMismatch, setHasMismatch] = useState(false);
  const saving = useMutation({ mutationFn: savePin, onSuccess: onSaved });
  const label = firstPin === null ? 'Choose a 4-digit PIN' : 'Enter the PIN again';
  useAnnouncement(label);

  function changeDigits(nextDigits: string) {
    const isComplete = nextDigits.length === PIN_DIGIT_COUNT;
    setDigits(isComplete ? '' : nextDigits);
    setHasMismatch(isComplete && firstPin !== null && nextDigits !== firstPin);
    if (!isComplete) return;
    if (nextDigits === firstPin) saving.mutate(nextDigits);
    else setFirstPin(firstPin === null ? nextDigits : null);
  }

  return (
    <>
      <Text variant="label" isCentered>
        {label}
      </Text>
      <DigitField
        isSecret
        label={label}
        digitCount={PIN_DIGIT_COUNT}
        value={digits}
        onChange={changeDigits}
        error={hasMismatch ? 'Those didn’t match. Choose the PIN again.' : undefined}
      />
      {saving.isError && <Notice kind="error" message="The PIN couldn’t be saved. Try again." />}
    </>
  );
}

export function HandToChildSheet({ storyId, onClose }: { storyId: string; onClose: () => void }) {
  const [isChangingPin, setIsChangingPin] = useState(false);
  const { data: hasPin, isFetching } = useQuery({ queryKey: ['has-pin'], queryFn: hasSavedPin });

  function lockApp() {
    onClose();
    lockToStory(storyId);
  }

  function renderAction() {
    if (!hasPin || isChangingPin) return <NewPinForm onSaved={lockApp} />;
    return (
      <>
        <Button icon="lock-closed" label="Lock to this story" onPress={lockApp} />
        <Button variant="link" label="Choose a new PIN" onPress={() => setIsChangingPin(true)} />
      </>
    );
  }

  return (
    <Sheet title="Hand to child" onClose={onClose}>
      <Text color="mutedText">
        Fablelamp shows only this story until you enter your PIN. Other apps stay open to the child.
      </Text>
      {!isFetching && renderAction()}
    </Sheet>
  );
}
