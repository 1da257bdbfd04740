import { useNavigation } from '@react-navigation/native';
import { LODGING_TYPES } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedValues } from '../../../components/form/changed-values';
import { ChipsField } from '../../../components/form/ChipsField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { LODGING_ICONS } from '../../../components/trips/lodging-icons';
import { NightsStepper } from '../../../components/trips/NightsStepper';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { MoneyFields, RateField, ValueInReais } from '../../money';
import type { TripView } from '../../trips';
import { addLodging, addLodgingForNight, deleteLodging, updateLodging } from '../actions';
import { addedForOf } from './entry-nights';
import {
  entryText,
  findStop,
  isNear,
  lodgingSchema,
  newEntryText,
  type LodgingValues,
} from './lodging-schema';
import { WhereFields } from './WhereFields';

interface LodgingFormProps extends TripView {
  lodgingId?: string;
  /** For a new entry: the stop that fills the form. */
  stopId?: string;
  /** Or the day whose night does. */
  day?: number;
}

export function LodgingForm({
  content,
  itinerary,
  lodgingId,
  stopId,
  day,
}: LodgingFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { trip, lodgings, expenses } = content;
  const [entry] = useState(() => lodgings.find(({ id }) => id === lodgingId));
  const halt = day ? itinerary.days[day - 1]?.to : findStop(itinerary, stopId);
  const night = halt?.kind === 'night' ? halt : undefined;
  const form = useSchemaForm(
    lodgingSchema(itinerary),
    entry ? entryText(entry, itinerary, format) : newEntryText(trip, itinerary, halt, format),
  );
  const nights = useWatch({ control: form.control, name: 'nights' });
  const priced = useWatch({ control: form.control, name: 'money.amount' }) !== '';

  async function save(values: LodgingValues): Promise<void> {
    if (entry) {
      const { point, money, ...rest } = changedValues(form, values);
      await updateLodging(entry, { ...rest, ...point, ...money });
    } else {
      const { point, money, ...rest } = values;
      const addedFor = addedForOf(itinerary, values);
      const body = { ...rest, ...point, ...money, tripId: trip.id, addedFor };
      const isForNight = night && !body.stopId && isNear(night, point);
      await (isForNight
        ? addLodgingForNight({ content, itinerary }, night, body)
        : addLodging(body));
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(entry ? 'lodging.edit' : 'lodging.add')}
      form={form}
      onSubmit={save}
      pinned={priced && <ValueInReais />}
      removal={
        entry && {
          label: t('lodging.delete'),
          run: () => deleteLodging(entry).then(() => navigation.goBack()),
        }
      }>
      <WhereFields trip={trip} itinerary={itinerary} night={night} isNew={!entry} />
      <TextField name="name" label={t('lodging.name')} />
      <ChipsField
        name="type"
        label={t('lodging.type')}
        choices={LODGING_TYPES.map(value => ({
          value,
          label: t(`lodging.types.${value}`),
          icon: LODGING_ICONS[value],
        }))}
      />
      <Column gap="xs">
        <NightsStepper name="nights" label={t('lodging.nights')} />
        {nights === 0 && <Text variant="caption">{t('lodging.optionHint')}</Text>}
      </Column>
      <Column gap="xs">
        <MoneyFields label={t('lodging.cost')} optional />
        <Text variant="caption">{t('lodging.costHint')}</Text>
      </Column>
      <RateField saved={entry} history={expenses} onlyWithAmount />
      <TextField name="notes" label={t('lodging.notes')} optional multiline />
    </FormScreen>
  );
}
