import { roadAhead, type Itinerary } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { stopName } from '../../../components/trips/stop-name';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { colors, floating, radius, size, space } from '../../../theme';

interface RoadAheadPillProps {
  itinerary: Itinerary;
  position: Point | null;
  /** Only one who asked is told why there are no distances: at home, that is noise. */
  asked: boolean;
}

const BESIDE_IT = size.target + space.s + 2 * space.l;

/** The road distances from the traveller's position to the next stop and the next fuel. */
export function RoadAheadPill({ itinerary, position, asked }: RoadAheadPillProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const maxWidth = useWindowDimensions().width - BESIDE_IT;
  const ahead = useMemo(() => position && roadAhead(itinerary, position), [itinerary, position]);

  if (itinerary.legs.length === 0 || (!ahead && !asked)) {
    return null;
  }
  return (
    <Column accessible testID="road-ahead" style={[styles.pill, { maxWidth }]}>
      {ahead ? (
        <>
          <Text variant="strong" color="distance" numberOfLines={1}>
            {t(ahead.atLeast ? 'position.atLeastToStop' : 'position.toStop', {
              km: format.km(ahead.stopKm),
              name: stopName(ahead.stop),
            })}
          </Text>
          <Text variant="caption" color="body">
            {ahead.fuelKm === null
              ? t('position.noFuel')
              : t('position.toFuel', { km: format.km(ahead.fuelKm) })}
          </Text>
        </>
      ) : (
        <Text variant="caption" color="body">
          {t(position ? 'position.offRoute' : 'position.searching')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: {
    // Down beside the map's last button: any higher, and on a small phone it hides the dot.
    top: size.target + space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.sheet,
    ...floating,
  },
});
