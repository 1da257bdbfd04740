import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { space } from '../../../theme';
import { DayList } from '../../days';
import { ROUTE_LISTS, type RouteList, type SegmentProps } from '../../trips';
import { CountryList } from './CountryList';
import { RouteNotices } from './RouteNotices';
import { RouteTotals } from './RouteTotals';

type Routes = { TripDetail: { list?: RouteList } };

const ListChips = memo(function ListChips({ list }: { list: RouteList }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes>>();
  return (
    <Chips
      quiet
      label={t('route.listBy')}
      choices={ROUTE_LISTS.map(value => ({ value, label: t(`route.lists.${value}`) }))}
      value={list}
      onChange={chosen => navigation.setParams({ list: chosen })}
    />
  );
});

export function RouteSegment({ onShowOnMap, ...view }: SegmentProps): ReactNode {
  const { list = 'countries' } = useRoute<RouteProp<Routes>>().params;
  const hasLegs = view.itinerary.legs.length > 0;
  const byDay = hasLegs && list === 'days';
  const offersDays = byDay || (hasLegs && view.itinerary.totals.days > 1);

  return (
    <Column grow>
      <Row style={styles.bar}>
        {offersDays && <ListChips list={list} />}
        <RouteTotals itinerary={view.itinerary} byDay={byDay} besideChips={offersDays} />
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
});
