import { tripBodySchema } from '@sulear/core/records';
import type { ImportedTrip, PlaceList } from '@sulear/core/route-file';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipsField } from '../../../components/form/ChipsField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import type { WhileOpen } from '../../../components/form/use-server-wait';
import { VehicleField } from '../../../components/trips/VehicleField';
import { keepLegs } from '../../legs';
import { showTrip } from '../../trips';
import { addToTrip, saveImport } from '../actions';
import { lodgingFor, useLodgingFor } from '../near-lodging';
import { useImportRoads } from '../roads';
import { ImportLength } from './ImportLength';
import { ImportMap } from './ImportMap';
import { NearbyLodging } from './NearbyLodging';
import { NewStops } from './NewStops';
import { TripChoice, useTripChoice } from './TripChoice';

interface ImportFormProps {
  /** Memoised, since each new one is routed. */
  imported: ImportedTrip;
  title?: string;
  /** The trip to add it to, until the traveller chooses otherwise. */
  intoTripId?: string;
  /** Offered as lodging options for a trip. With no stops, that is their only use. */
  places?: PlaceList | null;
  /** What was read and what was left out. */
  children?: ReactNode;
}

const USES = ['trip', 'stops', 'lodging'] as const;
const newTrip = tripBodySchema.pick({ name: true, vehicleType: true });
const schema = z.discriminatedUnion('use', [
  newTrip.extend({ use: z.literal('trip') }),
  newTrip.extend({ use: z.enum(['stops', 'lodging']), name: z.string() }),
]);
const someStopsSchema = z.number().min(1, 'noStops');
const someLodgingSchema = z.number().min(1, 'noLodging');

/** Previews what was read, and saves it as a new trip or into one that exists. */
export function ImportForm({
  imported,
  title,
  intoTripId,
  places,
  children,
}: ImportFormProps): ReactNode {
  const { t } = useTranslation();
  const isOnlyLodging = places && imported.stops.length === 0;
  const form = useSchemaForm(schema, {
    use: isOnlyLodging ? 'lodging' : intoTripId ? 'stops' : 'trip',
    name: imported.name,
    vehicleType: imported.settings?.vehicleType ?? 'car',
  });
  const [use, ownVehicle] = useWatch({ control: form.control, name: ['use', 'vehicleType'] });
  const choice = useTripChoice(intoTripId);
  const target = use === 'trip' ? undefined : choice.chosen;
  const list = use === 'lodging' ? places : null;
  const lodging = useLodgingFor(target, list);
  const roads = useImportRoads(imported, target?.trip.vehicleType ?? ownVehicle);

  // A name made from the stops follows them as they are matched, until the traveller types another.
  const suggestedName = useRef(imported.name);
  useEffect(() => {
    if (form.getValues('name') === suggestedName.current) {
      form.setValue('name', imported.name);
    }
    suggestedName.current = imported.name;
  }, [form, imported.name]);

  async function save(values: z.output<typeof schema>, whileOpen: WhileOpen): Promise<void> {
    if (target && list) {
      const { lodgings } = lodging ?? (await lodgingFor(target, list));
      someLodgingSchema.parse(lodgings.length);
      await addToTrip(target.trip.id, { stops: [], lodgings });
      showTrip(target.trip.id, 'lodging');
      return;
    }
    someStopsSchema.parse(imported.stops.length);
    const { stops, legs } = await whileOpen(roads.settled());
    await keepLegs([...legs]);
    const destination = { ...values, tripId: target?.trip.id ?? null };
    const tripId = await saveImport({ ...imported, stops, settings: roads.settings }, destination);
    if (tripId) {
      showTrip(tripId);
    }
  }

  return (
    <FormScreen
      title={title ?? t('routeFiles.import')}
      form={form}
      submitLabel={target && t('routeFiles.addToTrip')}
      onSubmit={save}
      pinned={!target && <TextField name="name" label={t('trips.name')} />}>
      {lodging && <ImportMap itinerary={lodging.itinerary} dots={lodging.lodgings} />}
      {!lodging && imported.stops.length > 0 && (
        <>
          <ImportMap itinerary={roads.itinerary} outline={imported.outline} dots={imported.stops} />
          <ImportLength {...roads} />
        </>
      )}
      {(!list || isOnlyLodging) && children}
      {list && <NearbyLodging places={list} found={lodging} />}
      {choice.chosen && !isOnlyLodging && (
        <ChipsField
          name="use"
          label={t('routeFiles.saveAs')}
          choices={USES.filter(value => places || value !== 'lodging').map(value => ({
            value,
            label: t(`routeFiles.uses.${value}`),
          }))}
        />
      )}
      {target ? (
        <TripChoice {...choice}>
          {!list && <NewStops content={target} stops={imported.stops} />}
        </TripChoice>
      ) : (
        <VehicleField name="vehicleType" />
      )}
    </FormScreen>
  );
}
