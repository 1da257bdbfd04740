import {
  pointOfHalt,
  stopChoices,
  type Itinerary,
  type PlannedStop,
  type RoadNight,
} from '@sulear/core/itinerary';
import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Select } from '../../../components/form/Select';
import { haltName, stopName } from '../../../components/trips/stop-name';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Column';
import { facts, useRouteWords } from '../../../i18n/route-words';
import type { Option } from '../../../platform/OptionPicker';
import { PlaceField } from '../../places';
import { findStop, isNear, type TypedLodging } from './lodging-schema';
import { NearbyBeds } from './NearbyBeds';
import { usePlacing } from './use-placing';

interface WhereFieldsProps {
  trip: Trip;
  itinerary: Itinerary;
  /** The night on the road that a new entry is for. */
  night?: RoadNight;
  isNew: boolean;
}

/** An entry's stop and its coordinates. Choosing either settles the other where it can. */
export function WhereFields({ trip, itinerary, night, isNew }: WhereFieldsProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const placing = usePlacing(trip, itinerary, isNew);
  const point = useWatch<TypedLodging, 'point'>({ name: 'point' });
  const { field, fieldState } = useController<TypedLodging, 'stopId'>({ name: 'stopId' });
  const visits = point ? stopChoices(itinerary, point) : [];
  const chosen = findStop(itinerary, field.value);
  const nearest = visits.length === 1 ? visits[0] : undefined;
  const onTheRoad = night && point && isNear(night, point) ? night : undefined;
  const halt = chosen ?? onTheRoad ?? nearest;
  const meantFor = chosen ?? night;
  const asksVisit = visits.length > 1 && !chosen;
  const far = point !== null && visits.length === 0 && !onTheRoad;

  const option = (planned: PlannedStop): Option => ({
    value: planned.stop.id,
    label: facts(`${planned.index + 1}. ${stopName(planned)}`, words.when(planned)),
  });
  const unchosen = nearest
    ? t('lodging.nearest', { name: stopName(nearest) })
    : t(far ? 'lodging.noStop' : 'common.choose');

  return (
    <>
      {asksVisit && (
        <FieldFrame label={t('lodging.whichVisit')} problem={fieldState.error?.message}>
          <Chips
            label={t('lodging.whichVisit')}
            choices={visits.map(option)}
            value=""
            onChange={placing.atStop}
          />
        </FieldFrame>
      )}
      {!asksVisit && itinerary.stops.length > 0 && (
        <FieldFrame
          label={t('lodging.stop')}
          hint={far && !chosen ? t('lodging.farHint') : undefined}>
          <Select
            label={t('lodging.stop')}
            options={[
              {
                value: '',
                label: onTheRoad ? facts(t('lodging.onTheRoad'), words.when(onTheRoad)) : unchosen,
              },
              ...itinerary.stops.map(option),
            ]}
            value={chosen?.stop.id ?? ''}
            onChange={id => placing.atStop(id || null)}
          />
        </FieldFrame>
      )}
      <Column gap="s">
        <PlaceField
          name="point"
          label={t('places.coordinates')}
          itinerary={itinerary}
          near={meantFor && pointOfHalt(meantFor)}
          onPick={placing.atPlace}
        />
        {halt && (
          <NearbyBeds
            key={haltName(halt)}
            halt={halt}
            onChoose={place => placing.atBed(place, halt)}
          />
        )}
      </Column>
    </>
  );
}
