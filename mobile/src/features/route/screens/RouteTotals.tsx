import type { Itinerary } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { facts, unbroken, useRouteWords } from '../../../i18n/route-words';
import { spareWords } from '../../days';

interface RouteTotalsProps {
  itinerary: Itinerary;
  byDay: boolean;
  besideChips: boolean;
}

export function RouteTotals({ itinerary, byDay, besideChips }: RouteTotalsProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const { totals, legs, stops, daysToSpare } = itinerary;
  if (legs.length === 0) {
    return (
      <Text variant="caption" testID="totals">
        {t('common.stops', { count: stops.length })}
      </Text>
    );
  }
  const days = unbroken(t('common.days', { count: totals.days }));
  // A straight line misses the borders that its road would cross.
  const borders =
    !totals.atLeast &&
    totals.borders > 0 &&
    unbroken(t('route.borders', { count: totals.borders }));
  return (
    <Text variant="caption" testID="totals" grow style={besideChips && styles.besideChips}>
      {byDay && daysToSpare !== null ? (
        <>
          {`${facts(words.distance(totals.km, totals), days)}\n`}
          <Text variant="caption" color={daysToSpare < 0 ? 'warning' : undefined}>
            {spareWords(daysToSpare)}
          </Text>
        </>
      ) : (
        [words.travel(totals), facts(days, borders)].join(besideChips ? '\n' : ' · ')
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ besideChips: { textAlign: 'right' } });
