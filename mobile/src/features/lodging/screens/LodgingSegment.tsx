import { useNavigation } from '@react-navigation/native';
import { payables } from '@sulear/core/estimate';
import type { Halt } from '@sulear/core/itinerary';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { frameAround } from '../../../components/map/camera';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Flag } from '../../../components/ui/Flag';
import { List } from '../../../components/ui/List';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useRouteWords } from '../../../i18n/route-words';
import { useToday } from '../../../platform/today';
import { space } from '../../../theme';
import type { SegmentProps } from '../../trips';
import { lodgingRows, type LodgingRow } from './lodging-rows';
import { OpenNightsRow } from './OpenNightsRow';
import { StayCard } from './StayCard';

export function LodgingSegment({ content, itinerary, onShowOnMap }: SegmentProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const navigation = useNavigation();
  const today = useToday();
  const rows = useMemo(() => lodgingRows(itinerary, today), [itinerary, today]);
  const owed = useMemo(
    () => new Map(payables({ content, itinerary }).map(each => [each.id, each])),
    [content, itinerary],
  );
  const add = (halt?: Halt): void =>
    navigation.navigate('LodgingForm', {
      tripId: content.trip.id,
      ...(halt?.kind === 'stop' ? { stopId: halt.stop.id } : { day: halt?.day }),
    });

  function renderRow({ item: row }: { item: LodgingRow }): ReactElement {
    switch (row.kind) {
      case 'country':
        return (
          <Row style={styles.country}>
            <Flag country={row.countryCode} />
            <Text role="heading" variant="section" color="heading">
              {words.country(row.countryCode)}
            </Text>
          </Row>
        );
      case 'stay':
        return (
          <StayCard
            content={content}
            itinerary={itinerary}
            stay={row.stay}
            from={row.from}
            payable={owed.get(row.key)}
            onShowOnMap={() => onShowOnMap(frameAround(row.stay.lodging))}
          />
        );
      case 'open':
        return (
          <OpenNightsRow
            halt={row.halt}
            from={row.from}
            nights={row.nights}
            onPress={() => add(row.halt)}
          />
        );
    }
  }

  const addButton = <Button small icon="plus" label={t('lodging.add')} onPress={() => add()} />;
  return (
    <List
      testID="lodging"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={renderRow}
      contentContainerStyle={[useContentPadding(), styles.list]}
      ListHeaderComponent={
        rows.length === 0 ? (
          <EmptyState icon="tent" message={t('lodging.empty')}>
            {addButton}
          </EmptyState>
        ) : (
          <Column gap="s">
            {itinerary.stays.length === 0 && <Text>{t('lodging.empty')}</Text>}
            {addButton}
          </Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.m },
  country: { paddingTop: space.l },
});
