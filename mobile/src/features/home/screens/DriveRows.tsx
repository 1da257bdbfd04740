import { entryPapers } from '@sulear/core/checklist';
import {
  isBorderAboard,
  isRestOfRide,
  entryNumber,
  sidesOf,
  type Crossing,
  type Day,
} from '@sulear/core/itinerary';
import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken, useRouteWords } from '../../../i18n/route-words';
import { crossingName, showCrossing } from '../../crossings';
import { showDay } from '../../days';
import { stationPlace, useFillUps } from '../../leg-detail';
import type { TripView } from '../../trips';
import { HomeRow } from './HomeRow';

interface DriveRowsProps extends TripView {
  day: Day;
}

/** What to see to on a day's drive, in driving order: its borders and ferries, and where to fill up. */
export function DriveRows({ day, ...view }: DriveRowsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const { trip } = view.content;
  const fillUps = (useFillUps(view).get(day) ?? []).filter(({ leg }) => !leg.to.behind);

  function renderCrossing(crossing: Crossing): ReactNode {
    const entered = sidesOf(view.itinerary, crossing)?.entered;
    const country = entered?.countryCode;
    const papers = country
      ? entryPapers(country, view.content, entryNumber(view.itinerary, entered))
      : [];
    const count = papers.filter(({ item }) => !item?.done).length;
    return (
      <HomeRow
        key={crossing.key}
        icon={crossing.kind === 'ferry' ? 'ferry' : 'boom-gate-outline'}
        title={crossingName(crossing)}
        detail={facts(
          country && format.country(country),
          papers.length > 0 ? t('home.papers', { count }) : words.wait(crossing.waitMinutes),
        )}
        warns={count > 0}
        onPress={() => showCrossing(crossing)}
      />
    );
  }

  // Each starts with its distance, which tells them apart when names wrap.
  const stations = fillUps.map(fillUp =>
    facts(
      fillUp.km < 1
        ? t('home.beforeLeaving')
        : unbroken(t('home.atKm', { km: format.number(fillUp.km) })),
      stationPlace(fillUp),
      fillUp.reason === 'gap' && t('home.beforeGap'),
    ),
  );

  const [fuel] = fillUps;
  const [beforeFuel, afterFuel] = partition(
    day.crossings.filter(
      each => !each.leg.to.behind && !isBorderAboard(each) && !isRestOfRide(each),
    ),
    ({ leg, atKm }) => !fuel || (leg.from.index - fuel.leg.from.index || atKm - fuel.atKm) < 0,
  );

  return (
    <>
      {beforeFuel.map(renderCrossing)}
      {stations.length > 0 && (
        <HomeRow
          icon="gas-station-outline"
          title={t('home.fillUp')}
          detail={stations.join('\n')}
          onPress={() => showDay(trip.id, day.day)}
        />
      )}
      {afterFuel.map(renderCrossing)}
    </>
  );
}
