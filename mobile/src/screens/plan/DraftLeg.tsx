import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../i18n/format';
import { colors, space } from '../../theme';

interface DraftLegProps {
  leg: Leg;
}

export function DraftLeg({ leg }: DraftLegProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const km = format.km(leg.km);
  return (
    <Column gap="xs" style={styles.leg}>
      <Row>
        {leg.approximate ? (
          <Badge tone="warning" label={t('drafts.approximate', { km })} />
        ) : (
          <Badge tone="distance" label={km} />
        )}
        <Text variant="caption">{format.duration(leg.minutes)}</Text>
      </Row>
      {leg.roadNights.map(({ day, town }) => (
        <Text key={day} variant="caption">
          {[t('drafts.roadNight', { day }), town?.name].filter(Boolean).join(' · ')}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  leg: {
    marginLeft: 26,
    paddingLeft: space.xl,
    paddingVertical: space.s,
    borderLeftWidth: 2,
    borderColor: colors.hairline,
  },
});
