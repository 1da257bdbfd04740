import type { Bed } from '@sulear/core/itinerary';
import { lodgingTypeAt, type RowAhead } from '@sulear/core/places';
import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NavigateButton } from '../../../components/trips/NavigateButton';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { colors, radius, space } from '../../../theme';
import { showCrossing } from '../../crossings';
import { useRowWords } from './use-row-words';

interface AheadRowProps {
  row: RowAhead;
  trip: Trip;
  byRoad: boolean;
  /** It stands under its town's row. */
  isInner: boolean;
  isOpen: boolean;
  isTonight: boolean;
  onToggle: () => void;
  onSleep: (bed: Bed) => void;
}

export function AheadRow({
  row,
  trip,
  byRoad,
  isInner,
  isOpen,
  isTonight,
  onToggle,
  onSleep,
}: AheadRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, title, detail, warning } = useRowWords(row, isInner);
  const isCrossing = row.kind === 'crossing';
  const isFolded = 'isFolded' in row && row.isFolded;
  const hasButtons = isOpen && !isCrossing && !isFolded;
  const type = row.kind === 'service' && lodgingTypeAt(row.place.kind, trip);
  const caption = facts(isTonight && t('ahead.tonight'), detail);

  return (
    <View
      testID="ahead-row"
      style={[styles.row, isInner && styles.inner, hasButtons && styles.open]}>
      <Touchable
        aria-expanded={isCrossing ? undefined : isOpen}
        onPress={isCrossing ? () => showCrossing(row.crossing) : onToggle}
        style={styles.line}>
        <Icon name={icon} color={warning ? 'warning' : undefined} />
        <Column grow>
          <Row gap="xs">
            <Text variant={row.kind === 'stop' ? 'cardTitle' : 'strong'} style={styles.title}>
              {title}
            </Text>
            {isFolded && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
            {isCrossing && <Icon name="chevron-right" size={18} />}
          </Row>
          {Boolean(caption) && <Text variant="caption">{caption}</Text>}
          {Boolean(warning) && (
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          )}
        </Column>
        <Badge tone={byRoad ? 'distance' : 'neutral'} label={format.km(row.km)} />
      </Touchable>
      {hasButtons && (
        <Row wrap style={styles.buttons}>
          {row.kind === 'service' && type && !isTonight && (
            <Button
              small
              label={t('ahead.sleepHere')}
              onPress={() => onSleep({ ...row.place, name: title, type })}
              style={styles.button}
            />
          )}
          <NavigateButton
            place={{ ...(row.kind === 'stop' ? row.stop.stop : row.place), name: title }}
            style={styles.button}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -space.s,
    borderWidth: 1,
    borderColor: colors.sheet,
    borderBottomColor: colors.hairline,
  },
  inner: { marginLeft: space.l },
  open: {
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.s },
  title: { flexShrink: 1 },
  buttons: { paddingHorizontal: space.s, paddingBottom: space.s },
  button: { flexGrow: 1 },
});
