import type { PlannedStop } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stopName } from '../../../components/trips/stop-name';
import { StopNumber } from '../../../components/trips/StopNumber';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { colors, radius, space } from '../../../theme';

interface OpenNightsRowProps {
  stop: PlannedStop;
  nights: number;
  onPress: () => void;
}

/** A stop whose nights have no entry yet, and the quick way to give them one. */
export function OpenNightsRow({ stop, nights, onPress }: OpenNightsRowProps): ReactNode {
  const { t } = useTranslation();
  const number = stop.index + 1;
  const name = stopName(stop);
  const detail = facts(useRouteWords().when(stop), t('lodging.open', { count: nights }));
  return (
    <Touchable
      aria-label={t('lodging.addAt', { number, name, detail })}
      onPress={onPress}
      style={styles.row}>
      <StopNumber number={number} reached={stop.reached} />
      <Column grow>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{detail}</Text>
      </Column>
      <Icon name="plus" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginTop: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
