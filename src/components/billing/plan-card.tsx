import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pictogram } from '@/components/ui/pictogram';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import { planDetails } from '@/constants/plans';
import { radii, spacing } from '@/constants/theme';
import type { Plan } from '@/services/api/types';

interface PlanCardProps {
  plan: Plan;
  price: string;
  isCurrent: boolean;
  /** Absent for a plan that the user cannot buy. */
  selection?: { isSelected: boolean; onPress: () => void };
}

export function PlanCard({ plan, price, isCurrent, selection }: PlanCardProps) {
  const { name, pictogram, features } = planDetails[plan];
  const content = (
    <>
      <View style={styles.header}>
        <Pictogram name={pictogram} />
        <View style={styles.fill}>
          <Text variant="section">{name}</Text>
          <Text variant="captionBold" color={selection ? 'accent' : 'mutedText'}>
            {isCurrent ? `Your plan · ${price}` : price}
          </Text>
        </View>
        {selection && (
          <Icon name={selection.isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} />
        )}
      </View>
      {features.map((feature) => (
        <View key={feature} style={styles.feature}>
          <Icon name="checkmark" size={18} color="success" />
          <Text variant="caption" style={styles.fill}>
            {feature}
          </Text>
        </View>
      ))}
    </>
  );

  if (!selection) return <Card style={styles.card}>{content}</Card>;
  return (
    <Selectable
      {...selection}
      aria-label={`${name}, ${price}. ${features.join('. ')}`}
      style={styles.card}
    >
      {content}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  feature: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
