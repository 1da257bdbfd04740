import type { Leg } from '@sulear/core/itinerary';
import type { Closure } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { attempt } from '../../../components/ui/feedback';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { colors, radius, space } from '../../../theme';
import { reopenWithUndo } from '../actions';
import { closureName } from '../crossing-words';

interface ClosureNoticeProps {
  closure: Closure;
  /** The leg that it bears on, if it bears on one. */
  leg?: Leg;
}

export function closuresOf({ goesRound, closedAt }: Leg): Closure[] {
  return [...new Set([...goesRound, ...closedAt])];
}

export function ClosureNotice({ closure, leg }: ClosureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const name = closureName(closure);
  const whyPassed = leg?.noWayRound ? 'noWayRound' : 'unanswered';
  const effect = !leg ? 'offRoute' : leg.closedAt.includes(closure) ? whyPassed : 'goesRound';
  return (
    <Row wrap style={styles.notice}>
      <Column style={styles.words}>
        <Text variant="strong" color="warning">
          {t('crossings.closed', { name })}
        </Text>
        <Text variant="caption" color="body">
          {t(`crossings.effects.${effect}`)}
        </Text>
      </Column>
      <Button
        small
        look="outline"
        label={t('crossings.reopen')}
        aria-label={t('crossings.reopenNamed', { name })}
        onPress={() => attempt(reopenWithUndo(closure))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: space.s,
    paddingLeft: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.warningGround,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
