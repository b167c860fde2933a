import { Grid } from '@/components/ui/grid';
import { Sheet } from '@/components/ui/sheet';
import { Tile } from '@/components/ui/tile';
import { moments } from '@/constants/moment-options';

interface MomentSheetProps {
  selectedLabel?: string;
  onSelect: (label: string) => void;
  onClose: () => void;
}

export function MomentSheet({ selectedLabel, onSelect, onClose }: MomentSheetProps) {
  return (
    <Sheet title="All moments" onClose={onClose}>
      <Grid role="radiogroup" aria-label="All moments" columnCount={3}>
        {Object.values(moments).map((moment) => (
          <Tile
            key={moment.label}
            {...moment}
            isSelected={moment.label === selectedLabel}
            onPress={() => {
              onClose();
              onSelect(moment.label);
            }}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
