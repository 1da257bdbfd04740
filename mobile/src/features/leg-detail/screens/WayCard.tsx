import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isMuchUnknown, useRoadWarnings } from '../../../components/trips/RoadWarnings';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken } from '../../../i18n/route-words';
import { colors, radius, space } from '../../../theme';
import type { WayChoice } from './use-way-choices';

interface WayCardProps {
  choice: WayChoice;
  /** The leg as it is now, which the other ways are measured against. */
  present: Leg;
}

export function WayCard({ choice: { name, leg, taken, take }, present }: WayCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const warnings = useRoadWarnings(leg, leg.facts).map(warning => unbroken(warning.label));
  const tolls = leg.facts?.tolls.length ?? 0;
  const traits = facts(
    ...warnings,
    isMuchUnknown(leg) && t('routeWords.unknownSurface', { km: format.km(leg.unknownKm) }),
    tolls > 0 && unbroken(t('legDetail.tolls', { count: tolls })),
  );
  const compared = !taken && !present.approximate;
  const figure = (own: number, base: number, write: (value: number) => string): string =>
    compared ? `${own < base ? '−' : '+'}${write(Math.abs(own - base))}` : write(own);
  const ink = taken ? 'onShellMuted' : 'muted';

  return (
    <Touchable
      role="radio"
      aria-checked={taken}
      onPress={take}
      style={[styles.card, taken && styles.taken]}>
      <Text variant="strong" color={taken ? 'onShell' : 'heading'}>
        {name}
      </Text>
      <Text variant="caption" color={ink}>
        {facts(
          figure(leg.km, present.km, km => format.km(km)),
          figure(leg.minutes, present.minutes, minutes => format.duration(minutes)),
        )}
      </Text>
      {traits !== '' && (
        <Text variant="caption" color={ink}>
          {traits}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  taken: { borderColor: colors.shell, backgroundColor: colors.shell },
});
