import { isSameSpot } from '@sulear/core/geo';
import { BESIDE_ROAD_KM, LOOK_AHEAD_KM, LOOK_AROUND_KM } from '@sulear/core/itinerary';
import { lookoutOf, outlookOf, type AheadFilter, type RowAhead } from '@sulear/core/places';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Column';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { attempt } from '../../../components/ui/feedback';
import { List } from '../../../components/ui/List';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useFormat } from '../../../i18n/format';
import { useToday } from '../../../platform/today';
import { space } from '../../../theme';
import type { TripView } from '../../trips';
import { sleepAt } from '../actions';
import { useRoadside } from '../roadside';
import { AheadRow } from './AheadRow';
import { useViewpoint } from './use-viewpoint';
import { Whereabouts } from './Whereabouts';

export interface AheadListProps extends TripView {
  firstFilter?: AheadFilter;
}

interface Line {
  key: string;
  row: RowAhead;
  /** It is one of the services of the town that is open. */
  isInner: boolean;
}

function linesOf(rows: RowAhead[], openTowns: string[]): Line[] {
  return rows.flatMap(row => [
    { key: row.key, row, isInner: false },
    ...('isFolded' in row && row.isFolded && openTowns.includes(row.key) ? row.services : []).map(
      service => ({ key: `in ${service.key}`, row: service, isInner: true }),
    ),
  ]);
}

/** The latest value, except while held. */
function useHeld<Value>(latest: Value, isHeld: boolean): Value {
  const [held, setHeld] = useState(latest);
  if (!isHeld && held !== latest) {
    setHeld(latest);
  }
  return isHeld ? held : latest;
}

export function AheadList({ firstFilter = 'all', ...view }: AheadListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const padding = useContentPadding();
  const { itinerary, content } = view;
  const today = useToday();
  const viewpoint = useViewpoint();
  const { fix } = viewpoint;
  const [chosen, setChosen] = useState(firstFilter);
  const [openTowns, setOpenTowns] = useState<string[]>([]);
  const [openLine, setOpenLine] = useState<string | null>(null);

  const lookout = useMemo(() => lookoutOf(itinerary, fix, today), [itinerary, fix, today]);
  const { isAsking, failure, retry, ...latest } = useRoadside(lookout);
  // A late answer must not slide another bed's button under the finger.
  const roadside = useHeld(latest.roadside, openLine !== null);
  const outlook = useMemo(
    () => roadside && outlookOf(itinerary, fix, roadside.places, today),
    [itinerary, fix, roadside, today],
  );
  const filter = outlook?.filters.includes(chosen) ? chosen : 'all';
  const lines = useMemo(
    () => linesOf(outlook?.rows(filter) ?? [], openTowns),
    [outlook, filter, openTowns],
  );
  if (openLine && !lines.some(({ key }) => key === openLine)) {
    setOpenLine(null);
  }

  if (!roadside || !outlook) {
    return (
      <ScrollContent>
        <Skeleton cards={3} />
      </ScrollContent>
    );
  }

  const { byRoad } = outlook;
  const tonight = content.lodgings.filter(({ addedFor }) => addedFor?.startsWith(today));

  function renderLine({ key, row, isInner }: Line): ReactElement {
    const isTown = 'isFolded' in row && row.isFolded;
    const isOpen = isTown ? openTowns.includes(key) : key === openLine;
    const toggle = (): void =>
      isTown
        ? setOpenTowns(isOpen ? openTowns.filter(other => other !== key) : [...openTowns, key])
        : setOpenLine(isOpen ? null : key);
    const point = row.kind === 'stop' ? row.stop.stop : row.kind === 'service' && row.place;
    return (
      <AheadRow
        row={row}
        trip={content.trip}
        byRoad={byRoad}
        isInner={isInner}
        isOpen={isOpen}
        isTonight={tonight.some(lodging => point && isSameSpot(lodging, point))}
        onToggle={toggle}
        onSleep={bed => {
          setOpenLine(null);
          void attempt(sleepAt(view, bed, fix));
        }}
      />
    );
  }

  // Off the road it goes last, since two notices would leave no place in sight on a small phone.
  const failed = !roadside.isSurveyed && failure && (
    <FailureNotice error={failure} withNoSignal={t('ahead.bare')} onRetry={retry} />
  );
  const header = (
    <Column gap="m" style={styles.header}>
      {outlook.filters.length > 1 && (
        <Chips
          fills
          label={t('ahead.show')}
          choices={outlook.filters.map(value => ({ value, label: t(`ahead.filters.${value}`) }))}
          value={filter}
          onChange={setChosen}
        />
      )}
      <Whereabouts {...viewpoint} {...view} outlook={outlook} today={today} />
      {!roadside.isSurveyed && isAsking && <Text variant="caption">{t('ahead.looking')}</Text>}
      {byRoad && failed}
    </Column>
  );

  return (
    <List
      data={lines}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => renderLine(item)}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Column gap="m" style={styles.footer}>
          {!byRoad && failed}
          <Text variant="caption">
            {byRoad
              ? t('ahead.end', {
                  beside: format.km(BESIDE_ROAD_KM),
                  ahead: format.km(LOOK_AHEAD_KM),
                })
              : t('ahead.endAround', { km: format.km(LOOK_AROUND_KM) })}
          </Text>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.s },
  footer: { marginTop: space.l },
});
