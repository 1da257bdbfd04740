import type { Milestone } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { colors, space } from '../../../theme';
import { showCrossing } from '../../crossings';
import { useMilestoneWords } from './use-milestone-words';

interface AlongTheWayProps {
  milestones: Milestone[];
  pickedKm: number | null;
  /** A tap on any line but a crossing's, which opens its own screen. */
  onPick: (atKm: number) => void;
}

export function AlongTheWay({ milestones, pickedKm, onPick }: AlongTheWayProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wordsFor = useMilestoneWords();

  function renderLine(milestone: Milestone, index: number): ReactNode {
    const { icon, title, detail, warns } = wordsFor(milestone);
    const crossing = milestone.kind === 'crossing' ? milestone.crossing : null;
    // On a straight line, nobody knows where the border falls.
    const placed = crossing?.leg.onRoad ?? true;
    const picked = !crossing && milestone.atKm === pickedKm;
    return (
      <View key={index} style={index > 0 && styles.ruled}>
        <Touchable
          testID="milestone"
          accessibilityHint={crossing ? undefined : t('legDetail.showOnMap')}
          onPress={() => (crossing ? showCrossing(crossing) : onPick(milestone.atKm))}
          style={[styles.line, picked && styles.picked]}>
          <Icon name={icon} color={warns ? 'warning' : undefined} />
          <Column grow>
            <Text variant="strong">{title}</Text>
            {Boolean(detail) && (
              <Text variant="caption" color={warns ? 'warning' : undefined}>
                {detail}
              </Text>
            )}
          </Column>
          {placed && (
            <Text variant="caption">
              {t('legDetail.atKm', { km: format.number(milestone.km) })}
            </Text>
          )}
          {crossing && <Icon name="chevron-right" color="muted" />}
        </Touchable>
      </View>
    );
  }

  return (
    milestones.length > 0 && (
      <View style={styles.list}>
        <Text role="heading" variant="section">
          {t('legDetail.alongTheWay')}
        </Text>
        {milestones.map(renderLine)}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.m },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
  },
  picked: { backgroundColor: colors.card },
});
