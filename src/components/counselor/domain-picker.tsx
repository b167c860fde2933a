import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { domainIds, domains, type DomainId } from '@/data/sel-catalog';
import { useLayout } from '@/hooks/use-layout';

/** Below this width, in points per unit of text scale, "Relationship" overflows one of three tiles. */
const MIN_THREE_COLUMN_WIDTH = 360;

interface DomainPickerProps {
  value: DomainId;
  onChange: (domainId: DomainId) => void;
}

export function DomainPicker({ value, onChange }: DomainPickerProps) {
  const { width, textScale } = useLayout();
  return (
    <Section title="Domain">
      <Grid
        role="radiogroup"
        aria-label="Domain"
        columnCount={width / textScale < MIN_THREE_COLUMN_WIDTH ? 2 : 3}
      >
        {domainIds.map((domainId) => (
          <Tile
            key={domainId}
            label={domains[domainId].title}
            pictogram={domains[domainId].pictogram}
            isSelected={domainId === value}
            onPress={() => onChange(domainId)}
          />
        ))}
      </Grid>
      <Text variant="caption" color="mutedText">
        Five follow CASEL’s competencies. Change and resilience is Fablelamp’s own, not CASEL’s.
      </Text>
    </Section>
  );
}
