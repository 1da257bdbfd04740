import { roadAhead, type Fix, type TripView } from '@sulear/core/itinerary';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { useToday } from '../../../platform/today';
import { colors, floating, radius, size, space } from '../../../theme';
import { useRoadBack } from '../road-back';
import { useToStopWords } from './use-to-stop-words';

interface RoadAheadPillProps {
  view: TripView;
  position: Fix | null;
  /** Only one who asked is told why there are no distances: at home, that is noise. */
  asked: boolean;
  onPress: () => void;
}

const BESIDE_IT = size.target + space.s + 2 * space.l;

/** The road distances from the traveller's position to the next stop and the next fuel. */
export function RoadAheadPill({ view, position, asked, onPress }: RoadAheadPillProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toStop = useToStopWords();
  const maxWidth = useWindowDimensions().width - BESIDE_IT;
  const today = useToday();
  const { itinerary } = view;
  const onRoute = useMemo(
    () => position && roadAhead(itinerary, position, today),
    [itinerary, position, today],
  );
  const back = useRoadBack(view, onRoute ? null : position);
  const ahead = onRoute ?? back;

  if (itinerary.legs.length === 0 || (!ahead && !asked)) {
    return null;
  }
  return (
    <Touchable
      testID="road-ahead"
      accessibilityHint={t('ahead.title')}
      onPress={onPress}
      style={[styles.pill, { maxWidth }]}>
      <Column style={styles.words}>
        {ahead ? (
          <>
            <Text variant="strong" color="distance" numberOfLines={1}>
              {toStop(ahead)}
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
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    // Down beside the map's last button: any higher, and on a small phone it hides the dot.
    top: size.target + space.s,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.sheet,
    ...floating,
  },
  words: { flexShrink: 1 },
});
