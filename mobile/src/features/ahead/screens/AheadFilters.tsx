import type { AheadFilter } from '@sulear/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chips } from '../../../components/ui/Chips';
import { space } from '../../../theme';

interface AheadFiltersProps {
  filters: AheadFilter[];
  value: AheadFilter;
  onChange: (filter: AheadFilter) => void;
}

const LEAST_ROOM_EACH = 70;

/** They keep to one line, which scrolls on a phone too narrow for all five. */
export function AheadFilters({ filters, value, onChange }: AheadFiltersProps): ReactNode {
  const { t } = useTranslation();
  const minWidth = filters.length * LEAST_ROOM_EACH + 2 * space.gutter;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={[styles.line, { minWidth }]}>
      <Chips
        fills
        label={t('ahead.show')}
        choices={filters.map(filter => ({ value: filter, label: t(`ahead.filters.${filter}`) }))}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.gutter },
  line: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: space.gutter },
});
