import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

interface SaveFooterProps {
  onSave: () => void;
  isSaving: boolean;
  errorMessage?: string;
}

export function SaveFooter({ onSave, isSaving, errorMessage }: SaveFooterProps) {
  return (
    <>
      <Notice kind="error" message={errorMessage} />
      <Button label="Save" isLoading={isSaving} onPress={onSave} />
    </>
  );
}
