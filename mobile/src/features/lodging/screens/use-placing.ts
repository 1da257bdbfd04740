import { straightLineKm } from '@sulear/core/geo';
import { stopChoices, type Itinerary } from '@sulear/core/itinerary';
import { currencyOf } from '@sulear/core/money';
import type { Trip } from '@sulear/core/records';
import { useRef } from 'react';
import { useFormContext, type FieldPathValue } from 'react-hook-form';
import { useFormat } from '../../../i18n/format';
import type { PickedPlace } from '../../places';
import { findStop, newEntryText, type TypedLodging } from './lodging-schema';

type Suggestible = 'name' | 'type' | 'nights' | 'money.currency';

interface Placing {
  atStop(stopId: string | null): void;
  atPlace(place: PickedPlace): void;
  atCampsite(place: PickedPlace, stopId: string): void;
}

/** Puts the form's entry somewhere. A new one's other fields follow, unless the traveller set them. */
export function usePlacing(trip: Trip, itinerary: Itinerary, isNew: boolean): Placing {
  const format = useFormat();
  const { getValues, setValue, clearErrors } = useFormContext<TypedLodging>();
  const { name, type, nights, money } = getValues();
  const suggested = useRef<Record<Suggestible, unknown>>({
    name,
    type,
    nights,
    'money.currency': money.currency,
  });

  const set: typeof setValue = (field, value) => {
    setValue(field, value, { shouldDirty: true });
    clearErrors(field);
  };

  function suggest<Field extends Suggestible>(
    field: Field,
    value: FieldPathValue<TypedLodging, Field>,
  ): void {
    if (isNew && getValues(field) === suggested.current[field]) {
      suggested.current[field] = value;
      set(field, value);
    }
  }

  function moveTo(place: PickedPlace): void {
    set('point', { lat: place.lat, lon: place.lon });
    set('countryCode', place.countryCode);
    suggest('name', place.name);
    if (getValues('money.amount') === '') {
      suggest('money.currency', currencyOf(place.countryCode));
    }
  }

  function atStop(stopId: string | null): void {
    const { point, stopId: formerId } = getValues();
    const [former, chosen] = [findStop(itinerary, formerId), findStop(itinerary, stopId)];
    const hasOwnPlace = point && (!former || straightLineKm(point, former.stop) > 0);
    set('stopId', stopId);
    if (chosen) {
      const filled = newEntryText(trip, itinerary, chosen.stop.id, format);
      suggest('nights', filled.nights);
      if (!hasOwnPlace) {
        suggest('type', filled.type);
        moveTo({ ...chosen.stop, name: filled.name, countryCode: chosen.countryCode });
      }
    }
  }

  function atPlace(place: PickedPlace): void {
    moveTo(place);
    if (!stopChoices(itinerary, place).some(({ stop }) => stop.id === getValues('stopId'))) {
      set('stopId', null);
    }
  }

  function atCampsite(place: PickedPlace, stopId: string): void {
    moveTo(place);
    set('stopId', stopId);
    set('type', 'camping');
    set('name', place.name);
  }

  return { atStop, atPlace, atCampsite };
}
