import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDialogStore } from '@/store/dialog-store';

/** Draws the dialog that `showDialog` opened. */
export function DialogHost() {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  return (
    <Sheet title={dialog.title} onClose={() => dialog.close(null)}>
      <Text color="mutedText" style={{ marginBottom: spacing.sm }}>
        {dialog.message}
      </Text>
      {dialog.actions.map(({ id, label, variant }) => (
        <Button key={id} label={label} variant={variant} onPress={() => dialog.close(id)} />
      ))}
      <Button
        variant="secondary"
        label={dialog.cancelLabel ?? 'Cancel'}
        onPress={() => dialog.close(null)}
      />
    </Sheet>
  );
}
