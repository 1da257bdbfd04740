import { useNavigation } from '@react-navigation/native';
import { groupInMap } from '@sulear/core/lists';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { List } from '../../../components/ui/List';
import { Text } from '../../../components/ui/Text';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { space } from '../../../theme';
import type { SegmentProps } from '../../trips';
import { sectionName } from './checklist-words';
import { ChecklistRow } from './ChecklistRow';
import { ReadinessCard } from './ReadinessCard';
import { SuggestedSets } from './SuggestedSets';

export function VehicleSegment({ content, itinerary }: SegmentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip, checklist } = content;
  const rows = useMemo(() => [...groupInMap(checklist, item => item.section)].flat(2), [checklist]);

  return (
    <List
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={
        <Column gap="s">
          <ReadinessCard checklist={checklist} />
          <SuggestedSets content={content} itinerary={itinerary} />
          <Button
            small
            icon="plus"
            label={t('vehicle.addItem')}
            onPress={() => navigation.navigate('ChecklistItem', { tripId: trip.id })}
          />
        </Column>
      }
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Column gap="xs" style={styles.section}>
            <Text role="heading" variant="section">
              {sectionName(row)}
            </Text>
            {row === 'papers' && <Text variant="caption">{t('vehicle.confirmRules')}</Text>}
          </Column>
        ) : (
          <ChecklistRow item={row} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.xl, paddingBottom: space.xs } });
