import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { statusOf } from '@sulear/core/itinerary';
import { TRIP_STATUSES, tripBodySchema } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { ChipsField } from '../../../components/form/ChipsField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { typedDecimal } from '../../../components/form/typed-values';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { VehicleField } from '../../../components/trips/VehicleField';
import { Notice } from '../../../components/ui/Notice';
import { useLibrary } from '../../../data/library';
import { owns, useStanding } from '../../../data/sharing';
import { useFormat } from '../../../i18n/format';
import { useToday } from '../../../platform/today';
import { LitrePriceField } from '../../money';
import { confirmAndDeleteTrip, createTrip, updateTrip } from '../actions';
import { showMyTrips, showTrip } from './show-trip';

const schema = tripBodySchema
  .pick({ name: true, vehicleType: true, startDate: true, returnDate: true, status: true })
  .extend({
    kmPerLitre: typedDecimal(tripBodySchema.shape.kmPerLitre),
    fuelPriceBRL: typedDecimal(tripBodySchema.shape.fuelPriceBRL),
  })
  .refine(({ startDate, returnDate }) => !startDate || !returnDate || startDate <= returnDate, {
    path: ['returnDate'],
    message: 'returnBeforeStart',
  });

export function TripFormScreen({
  route,
}: StaticScreenProps<{ tripId: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const [content] = useState(() => route.params && useLibrary.getState()[route.params.tripId]);
  const trip = content?.trip;
  const isOwner = owns(useStanding(trip?.id ?? ''));
  // Its dates and the stops reached overrule some choices, so those are not offered.
  const statuses = TRIP_STATUSES.filter(
    status =>
      content && statusOf({ ...content, trip: { ...content.trip, status } }, today) === status,
  );
  const form = useSchemaForm(schema, {
    name: trip?.name ?? '',
    vehicleType: trip?.vehicleType ?? 'car',
    startDate: trip?.startDate ?? null,
    returnDate: trip?.returnDate ?? null,
    status: content ? statusOf(content, today) : 'planning',
    kmPerLitre: format.editable(trip?.kmPerLitre),
    fuelPriceBRL: format.editable(trip?.fuelPriceBRL),
  });

  async function save(values: z.output<typeof schema>): Promise<void> {
    if (trip) {
      await updateTrip(trip.id, changedValues(form, values));
      return navigation.goBack();
    }
    const created = await createTrip({ trip: values });
    if (created) {
      showTrip(created.id);
    }
  }

  async function remove(): Promise<void> {
    if (trip && (await confirmAndDeleteTrip(trip))) {
      showMyTrips();
    }
  }

  return (
    <FormScreen
      title={t(trip ? 'trips.editTrip' : 'trips.newTrip')}
      form={form}
      submitLabel={t(trip ? 'common.save' : 'trips.createTrip')}
      onSubmit={save}
      removal={trip && isOwner ? { label: t('trips.deleteTrip'), run: remove } : undefined}>
      <TextField name="name" label={t('trips.name')} placeholder={t('trips.namePlaceholder')} />
      <VehicleField name="vehicleType" />
      {statuses.length > 1 && (
        <ChipsField
          name="status"
          label={t('trips.status')}
          choices={statuses.map(value => ({ value, label: t(`trips.statuses.${value}`) }))}
        />
      )}
      <DateField name="startDate" label={t('trips.startDate')} optional />
      {trip && (
        <DateField
          name="returnDate"
          label={t('trips.returnDate')}
          hint={t('trips.returnHint')}
          optional
        />
      )}
      <NumberField name="kmPerLitre" label={t('trips.kmPerLitre')} suffix="km/L" optional />
      <LitrePriceField name="fuelPriceBRL" label={t('trips.fuelPrice')} suffix="/L" optional />
      <Notice icon="cash-multiple" message={t('trips.homeCurrency')} />
    </FormScreen>
  );
}
