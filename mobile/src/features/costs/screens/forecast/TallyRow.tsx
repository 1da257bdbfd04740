import type { Tally } from '@sulear/core/estimate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../../components/ui/Column';
import { Icon } from '../../../../components/ui/Icon';
import { ProgressBar } from '../../../../components/ui/ProgressBar';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { useFormat } from '../../../../i18n/format';
import { colors, space } from '../../../../theme';

interface TallyRowProps {
  emblem: ReactNode;
  name: string;
  tally: Tally;
  /** All the rows of its chart, whose bars share one scale. */
  among: readonly Tally[];
  note?: string;
  /** What its estimate still needs. */
  ask?: string;
  onPress: () => void;
}

const lengthOf = ({ forecastBRL, plannedBRL, spentBRL }: Tally): number =>
  Math.max(Number(forecastBRL ?? plannedBRL), Number(spentBRL));

/** One bar of a chart: what is spent, beside what it should come to. */
export function TallyRow({
  emblem,
  name,
  tally,
  among,
  note,
  ask,
  onPress,
}: TallyRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { spentBRL, forecastBRL, plannedBRL } = tally;
  const expected = forecastBRL ?? plannedBRL;
  const scale = Math.max(...among.map(lengthOf));
  return (
    <Touchable testID="tally" onPress={onPress} style={styles.row}>
      {emblem}
      <Column grow gap="xs">
        <Row spread wrap gap="xs">
          <Text variant="strong">{name}</Text>
          <Row gap="xs">
            <Text testID="tally-spent" variant="strong">
              {format.money(spentBRL)}
            </Text>
            {Number(plannedBRL) > 0 && (
              <Text testID="tally-expected" variant="caption">
                {t(forecastBRL ? 'forecast.of' : 'forecast.ofPlanned', {
                  amount: format.number(expected),
                })}
              </Text>
            )}
          </Row>
        </Row>
        {lengthOf(tally) > 0 && (
          <View aria-hidden>
            <ProgressBar
              label={name}
              share={Number(spentBRL) / scale}
              expectedShare={Number(expected) / scale}
            />
          </View>
        )}
        {note ? <Text variant="caption">{note}</Text> : null}
        {ask ? (
          <Text variant="caption" color="warning">
            {ask}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-right" color="muted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
