import { pointOfHalt, type Day } from '@sulear/core/itinerary';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tripBounds } from '../../../components/map/camera';
import { namedDots } from '../../../components/map/named-dots';
import { dayName, haltName } from '../../../components/trips/stop-name';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { ClosureNotice, closuresOf } from '../../crossings';
import { RoadDetail } from '../../leg-detail';
import { tripScreen, type TripView } from '../../trips';
import { DayPlans } from './DayPlans';
import { DayWarnings } from './DayWarnings';

export const DayScreen = tripScreen(OpenedDay);

function OpenedDay({ day: number, content, itinerary }: TripView & { day: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const day = itinerary.days[number - 1];
  if (!day) {
    return (
      <Screen title={t('routeWords.day', { day: number })} leave="back">
        <EmptyState icon="calendar-blank-outline" message={t('days.gone')} />
      </Screen>
    );
  }
  const when = facts(
    t('days.numbered', { day: number, total: itinerary.days.length }),
    day.date && format.day(day.date),
  );
  return day.slices.length > 0 ? (
    <DrivenDay content={content} itinerary={itinerary} day={day} when={when} />
  ) : (
    <Screen title={dayName(day)} leave="back">
      <ScrollContent>
        <Text variant="section">{when}</Text>
        <DayPlans content={content} itinerary={itinerary} day={day} />
      </ScrollContent>
    </Screen>
  );
}

function DrivenDay({ day, when, ...view }: TripView & { day: Day; when: string }): ReactNode {
  const map = useMemo(() => {
    const nights = [day.from, day.to].filter(halt => halt.kind === 'night');
    const dots = nights.map(night => ({ ...pointOfHalt(night), name: haltName(night) }));
    return {
      overlays: [namedDots('night', 'onShell', dots)],
      bounds: tripBounds({ stops: [], slices: day.slices }),
    };
  }, [day]);

  return (
    <RoadDetail
      {...view}
      title={dayName(day)}
      when={when}
      slices={day.slices}
      travel={day}
      map={map}
      warnings={<DayWarnings itinerary={view.itinerary} day={day} />}>
      {day.slices.flatMap(({ leg }) =>
        closuresOf(leg).map(closure => (
          <ClosureNotice key={`${leg.from.index} ${closure.id}`} closure={closure} leg={leg} />
        )),
      )}
      <DayPlans {...view} day={day} />
    </RoadDetail>
  );
}
