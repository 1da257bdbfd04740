import { useNavigation } from '@react-navigation/native';
import { nameKey } from '@sulear/core/balances';
import { MAX_TRAVELLERS } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import type { TripView } from '../../trips';
import { addTraveller } from '../actions';
import { partyIn } from '../party';
import { freeName } from './free-name';

export function NewTravellerForm({ content }: TripView): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ travellers, present, me }] = useState(() => partyIn(content));
  // A new account is called something like "Traveller 4821".
  const myName = (travellers.length === 1 && me?.name) || undefined;
  const schema = z
    .object({
      name: freeName(present).refine(
        () => present.length < MAX_TRAVELLERS,
        `tooManyTravellers:${MAX_TRAVELLERS}`,
      ),
      myName: freeName([]).optional(),
    })
    .refine(typed => !typed.myName || nameKey(typed.name) !== nameKey(typed.myName), {
      path: ['name'],
      message: 'nameTaken',
    });
  const form = useSchemaForm(schema, { name: '', myName });

  async function save(values: z.output<typeof schema>): Promise<void> {
    await addTraveller(content.trip.id, values.name, changedValues(form, values).myName);
    navigation.goBack();
  }

  return (
    <FormScreen title={t('split.add')} subtitle={content.trip.name} form={form} onSubmit={save}>
      <TextField
        name="name"
        label={t('split.name')}
        hint={t('split.nameHint')}
        autoCapitalize="words"
        autoFocus
      />
      {myName !== undefined && (
        <TextField
          name="myName"
          label={t('split.myName')}
          autoCapitalize="words"
          selectTextOnFocus
        />
      )}
    </FormScreen>
  );
}
