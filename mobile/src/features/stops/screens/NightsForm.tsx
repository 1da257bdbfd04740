import { useNavigation } from '@react-navigation/native';
import type { PlannedStop } from '@sulear/core/itinerary';
import { stopBodySchema } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { changedValues } from '../../../components/form/changed-values';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { stopName } from '../../../components/trips/stop-name';
import { updateStop } from '../actions';
import { NightsField, nightsToEdit } from './NightsField';

interface NightsFormProps {
  planned: PlannedStop;
}

const schema = stopBodySchema.pick({ nights: true });

export function NightsForm({ planned }: NightsFormProps): ReactNode {
  const navigation = useNavigation();
  const form = useSchemaForm(schema, { nights: nightsToEdit(planned) });
  return (
    <FormScreen
      title={stopName(planned)}
      form={form}
      onSubmit={values =>
        updateStop(planned.stop, changedValues(form, values)).then(() => navigation.goBack())
      }>
      <NightsField name="nights" planned={planned} autoFocus />
    </FormScreen>
  );
}
