import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { MiniPlayer } from '@/components/narration/mini-player';
import { EdgeFade } from '@/components/ui/edge-fade';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { TabParams } from '@/navigation/routes';
import { selectMode, useAccountStore } from '@/store/account-store';

const TAB_ICONS = {
  Home: 'home',
  Children: 'people',
  Library: 'library',
  Settings: 'settings',
} as const;

/** Takes its own room below the screen, so that it never covers content. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const mode = useAccountStore(selectMode);
  const groundColor = colors.background[2];

  return (
    <View
      style={[
        styles.container,
        { backgroundColor: groundColor, paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <EdgeFade color={groundColor} />
      <View style={styles.column}>
        <MiniPlayer />
        <View
          role="tablist"
          style={[
            styles.bar,
            {
              backgroundColor: colors.tabBar,
              borderColor: colors.cardBorder,
              boxShadow: `0 4px 16px ${colors.shadow}`,
            },
          ]}
        >
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParams;
            const label = name === 'Children' && mode === 'counselor' ? 'Students' : name;
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'mutedText';
            const selectTab = () => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            };
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={selectTab}
                style={[styles.tab, isSelected && { backgroundColor: colors.selectedFill }]}
              >
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  size={23}
                  color={color}
                />
                <Text variant="tab" color={color}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, alignItems: 'center' },
  column: { width: '100%', maxWidth: sizes.formMaxWidth, gap: spacing.sm },
  bar: { flexDirection: 'row', padding: 6, borderWidth: 1, borderRadius: radii.xl },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.xl - 6,
  },
});
