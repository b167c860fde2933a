import { Card } from '@/components/ui/card';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Sheet, waitForSheetDismissal } from '@/components/ui/sheet';

interface MenuSheetProps {
  title: string;
  items: ListRowProps[];
  onClose: () => void;
}

/** Closes itself before it runs the chosen item, which may therefore open another sheet. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  async function chooseItem(item: ListRowProps) {
    onClose();
    await waitForSheetDismissal();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card isFlush>
        {items.map((item) => (
          <ListRow key={item.label} {...item} onPress={() => chooseItem(item)} />
        ))}
      </Card>
    </Sheet>
  );
}
