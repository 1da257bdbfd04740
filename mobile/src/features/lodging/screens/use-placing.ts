import { straightLineKm } from '@sulear/core/geo';
import { stopChoices, type Halt, type Itinerary, type PlannedStop } from '@sulear/core/itinerary';
import { currencyOf } from '@sulear/core/money';
import { BED_KINDS } from '@sulear/core/places';
import type { LodgingType, Point, Trip } from '@sulear/core/records';
import { useRef } from 'react';
import { useFormContext, type FieldPathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { confirm } from '../../../components/ui/feedback';
import { useFormat } from '../../../i18n/format';
import type { PickedPlace } from '../../places';
import { nightsToOffer } from './entry-nights';
import { findStop, isNear, newEntryText, type TypedLodging } from './lodging-schema';

type Suggestible = 'name' | 'type' | 'nights' | 'money.currency';

interface Placing {
  atStop(stopId: string | null): Promise<void>;
  atPlace(place: PickedPlace): void;
  atBed(place: PickedPlace, halt: Halt): void;
}

function typeOf({ kind }: PickedPlace): LodgingType {
  return kind === 'campsite' ? 'camping' : 'lodging';
}

/** Puts the form's entry somewhere. A new one's other fields follow, unless the traveller set them. */
export function usePlacing(trip: Trip, itinerary: Itinerary, isNew: boolean): Placing {
  const { t } = useTranslation();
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
    if ((isNew || field === 'money.currency') && getValues(field) === suggested.current[field]) {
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

  /** An entry with a place of its own goes to a far stop only if the traveller agrees to move it. */
  async function atStop(stopId: string | null): Promise<void> {
    const { point, stopId: formerId, name: called } = getValues();
    const [former, chosen] = [findStop(itinerary, formerId), findStop(itinerary, stopId)];
    if (!chosen) {
      return set('stopId', null);
    }
    const hasOwnPlace = point && (!former || straightLineKm(point, former.stop) > 0);
    const moves = !hasOwnPlace || !isNear(chosen, point);
    if (hasOwnPlace && moves && !(await agreesToMove(point, chosen))) {
      return;
    }
    const filled = newEntryText(trip, itinerary, chosen, format);
    set('stopId', stopId);
    suggest('nights', filled.nights);
    if (moves) {
      suggest('type', filled.type);
      moveTo({ ...chosen.stop, name: filled.name, countryCode: chosen.countryCode });
      if (former && called === stopName(former)) {
        set('name', filled.name);
      }
    }
  }

  function agreesToMove(point: Point, to: PlannedStop): Promise<boolean> {
    return confirm({
      title: t('lodging.moveTitle', { name: stopName(to) }),
      message: t('lodging.moveMessage', { km: format.km(straightLineKm(point, to.stop)) }),
      confirmLabel: t('lodging.move'),
    });
  }

  function atPlace(place: PickedPlace): void {
    const visits = stopChoices(itinerary, place);
    const kept = visits.find(({ stop }) => stop.id === getValues('stopId'));
    moveTo(place);
    set('stopId', kept?.stop.id ?? null);
    suggest('nights', nightsToOffer(itinerary, kept ?? visits[0]));
    if (place.kind && BED_KINDS.includes(place.kind)) {
      suggest('type', typeOf(place));
    }
  }

  function atBed(place: PickedPlace, halt: Halt): void {
    moveTo(place);
    set('stopId', halt.kind === 'stop' ? halt.stop.id : null);
    set('type', typeOf(place));
    set('name', place.name);
  }

  return { atStop, atPlace, atBed };
}
