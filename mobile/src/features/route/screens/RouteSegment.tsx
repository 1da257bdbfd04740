import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { facts, unbroken, useRouteWords } from '../../../i18n/route-words';
import { space } from '../../../theme';
import { DayList, spareWords } from '../../days';
import { ROUTE_LISTS, type RouteList, type SegmentProps } from '../../trips';
import { CountryList } from './CountryList';
import { RouteNotices } from './RouteNotices';

type Routes = { TripDetail: { list?: RouteList } };

export function RouteSegment({ onShowOnMap, ...view }: SegmentProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { list = 'countries' } = useRoute<RouteProp<Routes>>().params;
  const { totals, legs, stops, daysToSpare } = view.itinerary;
  const hasLegs = legs.length > 0;
  const byDay = hasLegs && list === 'days';
  const spare = byDay ? daysToSpare : null;
  // A straight line misses the borders that its road would cross.
  const borders = byDay || totals.atLeast ? 0 : totals.borders;

  return (
    <Column grow>
      <Row style={styles.bar}>
        {hasLegs && (
          <Chips
            quiet
            label={t('route.listBy')}
            choices={ROUTE_LISTS.map(value => ({ value, label: t(`route.lists.${value}`) }))}
            value={list}
            onChange={chosen => navigation.setParams({ list: chosen })}
          />
        )}
        <Text variant="caption" testID="totals" grow style={hasLegs && styles.totals}>
          {hasLegs
            ? facts(
                words.travel(totals),
                unbroken(t('common.days', { count: totals.days })),
                borders > 0 && unbroken(t('route.borders', { count: borders })),
              )
            : t('common.stops', { count: stops.length })}
          {spare !== null && (
            <Text variant="caption" color={spare < 0 ? 'warning' : undefined}>
              {` · ${unbroken(spareWords(spare))}`}
            </Text>
          )}
        </Text>
      </Row>
      {byDay ? (
        <DayList {...view} header={<RouteNotices {...view} />} />
      ) : (
        <CountryList {...view} onShowOnMap={onShowOnMap} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  totals: { textAlign: 'right' },
});
