import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <Button
        variant="link"
        label="Terms"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <Button
        variant="link"
        label="Privacy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    marginTop: -spacing.xs,
  },
});
