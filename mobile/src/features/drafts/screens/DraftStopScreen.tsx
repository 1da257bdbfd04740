import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { DraftStop } from '@sulear/core/contract';
import {
  countryCodeSchema,
  MAX_PLACE_NAME,
  nightsSchema,
  pointSchema,
  text,
} from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { typedNumber } from '../../../components/form/typed-values';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { CountryField, PlaceField, type PickedPlace } from '../../places';
import { editDraftStops, useDraft } from '../store';

const schema = z.object({
  name: text(1, MAX_PLACE_NAME),
  nights: typedNumber(nightsSchema),
  point: pointSchema,
  countryCode: countryCodeSchema,
});

export function DraftStopScreen({
  route,
}: StaticScreenProps<{ index: number; stop: DraftStop }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    index,
    stop: { name, nights, lat, lon, countryCode },
  } = route.params;
  const draft = useDraft(({ kept }) => kept);
  const form = useSchemaForm(schema, {
    name,
    nights: String(nights),
    point: { lat, lon },
    countryCode,
  });

  function follow(place: PickedPlace): void {
    form.setValue('name', place.name || name);
    form.setValue('countryCode', place.countryCode ?? countryCode);
  }

  async function save({ point, ...fields }: z.output<typeof schema>): Promise<void> {
    await editDraftStops(stops =>
      stops.map((stop, at) => (at === index ? { ...fields, ...point } : stop)),
    );
    navigation.goBack();
  }

  return (
    <FormScreen title={t('drafts.editStop')} form={form} onSubmit={save}>
      <TextField name="name" label={t('trips.name')} />
      <NumberField name="nights" label={t('drafts.nights')} inputMode="numeric" />
      <PlaceField
        name="point"
        label={t('drafts.place')}
        among={[index - 1, index + 1].flatMap(at => draft?.stops[at] ?? [])}
        onPick={follow}
      />
      <CountryField name="countryCode" label={t('community.country')} />
    </FormScreen>
  );
}
