import type { FuelGap, PlannedStop, Station } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stopName } from '../../../components/trips/stop-name';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useRouteWords } from '../../../i18n/route-words';
import { colors, radius, space } from '../../../theme';
import { stationPlace } from '../fuel';

interface FuelGapCardProps {
  gap: FuelGap;
  onShowOnMap: () => void;
}

/** A gap with no station at one end runs to the stop where the known road ends. */
function endName(station: Station | null, stop: PlannedStop): string {
  return station ? stationPlace(station) : stopName(stop);
}

export function FuelGapCard({ gap, onShowOnMap }: FuelGapCardProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const { from, to, slices } = gap;
  return (
    <Touchable
      testID="fuel-gap"
      accessibilityHint={t('legDetail.showOnMap')}
      onPress={onShowOnMap}
      style={styles.card}>
      <Icon name="gas-station-off-outline" color="warning" />
      <Column grow>
        <Text variant="strong" color="warning">
          {words.fuelGap(gap)}
        </Text>
        <Text variant="caption" color="body">
          {`${endName(from, slices[0]!.leg.from)} → ${endName(to, slices.at(-1)!.leg.to)}`}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginTop: space.xs,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.warningGround,
  },
});
