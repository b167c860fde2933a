import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogRow } from '@/components/counselor/catalog-row';
import { sortFreeFirst } from '@/components/counselor/catalog-search';
import { DomainPicker } from '@/components/counselor/domain-picker';
import { ThemeSheet } from '@/components/counselor/theme-sheet';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { domains, themes, type DomainId, type Theme } from '@/data/sel-catalog';
import { useCatalogLock } from '@/hooks/use-catalog-lock';

const FREE_THEMES = themes.filter((theme) => theme.freeTier);

interface ThemePickerProps {
  value: Theme;
  onChange: (theme: Theme) => void;
}

/** Browsing a domain keeps `value`. Choosing a theme collapses the list, which brings the skill into view. */
export function ThemePicker({ value, onChange }: ThemePickerProps) {
  const { hasCounselorPro, isLocked, openPaywall } = useCatalogLock();
  const [browsedDomainId, setBrowsedDomainId] = useState<DomainId | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const domainId = browsedDomainId ?? value.domain;
  const domainThemes = themes.filter((theme) => theme.domain === domainId);
  const orderedThemes = hasCounselorPro ? domainThemes : sortFreeFirst(domainThemes);

  function chooseTheme(theme: Theme) {
    setIsSheetOpen(false);
    if (isLocked(theme)) return void openPaywall();
    setBrowsedDomainId(null);
    onChange(theme);
  }

  return (
    <>
      {!hasCounselorPro && (
        <Section title="Included in your plan">
          <ChipRow role="radiogroup" aria-label="Included in your plan">
            {FREE_THEMES.map((theme) => (
              <Chip
                key={theme.id}
                label={theme.title}
                isSelected={theme.id === value.id}
                onPress={() => chooseTheme(theme)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <DomainPicker value={domainId} onChange={setBrowsedDomainId} />
      <Section
        title="Theme"
        accessory={
          <Button
            variant="link"
            icon="search"
            label={`Search all ${themes.length}`}
            onPress={() => setIsSheetOpen(true)}
            style={styles.link}
          />
        }
      >
        {domainId !== value.domain && (
          <Notice message={`“${value.title}” stays selected until you pick another.`} />
        )}
        <View role="radiogroup" aria-label="Theme" style={styles.list}>
          {(browsedDomainId ? orderedThemes : [value]).map((theme) => (
            <CatalogRow
              key={theme.id}
              label={theme.title}
              description={theme.description}
              isSelected={theme.id === value.id}
              isLocked={isLocked(theme)}
              onPress={() => chooseTheme(theme)}
            />
          ))}
        </View>
        {!browsedDomainId && (
          <Button
            variant="link"
            icon="chevron-down"
            label={`${domainThemes.length - 1} more in ${domains[domainId].title}`}
            onPress={() => setBrowsedDomainId(domainId)}
            style={styles.link}
          />
        )}
      </Section>
      {isSheetOpen && (
        <ThemeSheet
          selectedId={value.id}
          onPress={chooseTheme}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
  list: { gap: spacing.sm },
});
