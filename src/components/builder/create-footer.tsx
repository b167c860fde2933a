import { FreeStoryCount } from '@/components/billing/free-story-count';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/store/connectivity-store';

interface CreateFooterProps {
  onCreate: () => void;
  isCreating: boolean;
  errorMessage?: string;
}

export function CreateFooter({ onCreate, isCreating, errorMessage }: CreateFooterProps) {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline && (
        <Notice
          kind="error"
          message={errorMessage}
          action={{ label: 'Retry', onPress: onCreate }}
        />
      )}
      <Button
        icon="sparkles"
        label="Create"
        isDisabled={!isOnline}
        isLoading={isCreating}
        onPress={onCreate}
      />
      <FreeStoryCount />
    </>
  );
}
