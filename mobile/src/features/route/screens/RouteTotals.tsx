import type { Itinerary } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { facts, unbroken, useRouteWords } from '../../../i18n/route-words';
import { spareWords } from '../../days';

interface RouteTotalsProps {
  itinerary: Itinerary;
  byDay: boolean;
  besideChips: boolean;
}

/** Under this, two figures do not fit on a line beside the chips. */
const WIDTH_FOR_PAIRS = 360;

export function RouteTotals({ itinerary, byDay, besideChips }: RouteTotalsProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const { width, fontScale } = useWindowDimensions();
  const { totals, legs, stops, daysToSpare } = itinerary;
  if (legs.length === 0) {
    return (
      <Text variant="caption" testID="totals">
        {t('common.stops', { count: stops.length })}
      </Text>
    );
  }
  const days = unbroken(t('common.days', { count: totals.days }));
  const isNarrow = besideChips && width < WIDTH_FOR_PAIRS * fontScale;
  const brief = [words.distance(totals.km, totals), days].join(isNarrow ? '\n' : ' · ');
  // A straight line misses the borders that its road would cross.
  const borders =
    !totals.atLeast &&
    totals.borders > 0 &&
    unbroken(t('route.borders', { count: totals.borders }));
  return (
    <Text variant="caption" testID="totals" grow style={besideChips && styles.besideChips}>
      {byDay && daysToSpare !== null ? (
        <>
          {`${brief}\n`}
          <Text variant="caption" color={daysToSpare < 0 ? 'warning' : undefined}>
            {spareWords(daysToSpare)}
          </Text>
        </>
      ) : isNarrow ? (
        brief
      ) : (
        [words.travel(totals), facts(days, borders)].join(besideChips ? '\n' : ' · ')
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ besideChips: { textAlign: 'right' } });
