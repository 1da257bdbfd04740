import type { Dated, Halt } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { haltName } from '../../../components/trips/stop-name';
import { StopNumber } from '../../../components/trips/StopNumber';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { colors, radius, space } from '../../../theme';

interface OpenNightsRowProps {
  halt: Halt;
  from: Dated;
  nights: number;
  onPress: () => void;
}

/** A stop or a place on the road whose nights have no entry yet, and the quick way to give them one. */
export function OpenNightsRow({ halt, from, nights, onPress }: OpenNightsRowProps): ReactNode {
  const { t } = useTranslation();
  const name = haltName(halt);
  const detail = facts(
    useRouteWords().when(from),
    t(halt.kind === 'stop' ? 'lodging.open' : 'lodging.openOnRoad', { count: nights }),
  );
  return (
    <Touchable
      aria-label={
        halt.kind === 'stop'
          ? t('lodging.addAt', { number: halt.index + 1, name, detail })
          : t('lodging.addOnRoad', { name, detail })
      }
      onPress={onPress}
      style={styles.row}>
      {halt.kind === 'stop' ? (
        <StopNumber number={halt.index + 1} reached={halt.reached} />
      ) : (
        <View style={styles.moon}>
          <Icon name="weather-night" size={20} />
        </View>
      )}
      <Column grow>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{detail}</Text>
      </Column>
      <Icon name="plus" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  moon: { padding: space.xs },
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
