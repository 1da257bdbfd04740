import { useNavigation } from '@react-navigation/native';
import { nameKey, travellerOf } from '@sulear/core/balances';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormScreen } from '../../../components/form/FormScreen';
import { Select } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { Button } from '../../../components/ui/Button';
import { attempt } from '../../../components/ui/feedback';
import { Notice } from '../../../components/ui/Notice';
import { useMembers } from '../../companions';
import type { TripView } from '../../trips';
import {
  mergeTravellers,
  putTravellerBack,
  removeTraveller,
  renameTraveller,
  separateRecord,
} from '../actions';
import { choicesOf, nameOf, useLedger, useParty } from '../party';
import { freeName } from './free-name';

interface TravellerFormProps extends TripView {
  travellerId: string;
}

export function TravellerForm({ content, travellerId }: TravellerFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tripId = content.trip.id;
  const party = useParty(content);
  const traveller = travellerOf(party, travellerId);
  const shownName = nameOf(traveller);
  const others = useLedger(party, content)
    .balances.map(balance => balance.traveller)
    .filter(other => other !== traveller && other.name !== null);
  const own = traveller.records.filter(({ name }) => nameKey(name) === nameKey(shownName));
  const merged = traveller.records.filter(
    record => !own.includes(record) && own.some(({ id }) => id === record.sameAs),
  );
  const isOnlyMember = useMembers(tripId).length === 1 && traveller === party.me;
  const schema = z.object({ name: freeName(others, shownName), sameAs: z.string() });
  const form = useSchemaForm(schema, { name: shownName, sameAs: '' });
  const { field } = useController({ control: form.control, name: 'sameAs' });

  async function save(values: z.output<typeof schema>): Promise<void> {
    const { name, sameAs } = changedValues(form, values);
    if (sameAs) {
      await mergeTravellers(tripId, travellerId, sameAs);
    }
    if (name) {
      await renameTraveller(tripId, travellerId, name);
    }
    navigation.goBack();
  }

  const removal = {
    label: t('split.remove'),
    run: () => removeTraveller(tripId, traveller).then(() => navigation.goBack()),
  };

  return (
    <FormScreen
      title={t('split.edit')}
      subtitle={content.trip.name}
      form={form}
      onSubmit={save}
      removal={traveller.left || isOnlyMember ? undefined : removal}>
      {traveller.left && (
        <Notice
          message={t('split.left')}
          action={{
            label: t('split.putBack'),
            onPress: () => attempt(putTravellerBack(tripId, travellerId)),
          }}
        />
      )}
      <TextField name="name" label={t('split.name')} autoCapitalize="words" />
      <FieldFrame label={t('split.sameAs')} hint={t('split.sameAsHint')}>
        <Select
          label={t('split.sameAs')}
          options={[{ value: '', label: t('split.nobody') }, ...choicesOf(party, others)]}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldFrame>
      {merged.map(record => (
        <Button
          key={record.id}
          small
          look="outline"
          icon="call-split"
          label={t('split.separate', { name: record.name })}
          onPress={() => attempt(separateRecord(record))}
        />
      ))}
    </FormScreen>
  );
}
