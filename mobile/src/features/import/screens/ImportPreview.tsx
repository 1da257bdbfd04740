import { tripBodySchema } from '@sulear/core/records';
import type { ImportedRoute } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { VehicleField } from '../../../components/trips/VehicleField';
import { createTrip, showTrip } from '../../trips';
import { ImportMap } from './ImportMap';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewProps {
  route: ImportedRoute;
}

const schema = tripBodySchema.pick({ name: true, vehicleType: true });

export function ImportPreview({ route }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { name: route.name, vehicleType: 'car' });

  async function save(values: z.output<typeof schema>): Promise<void> {
    const { format, trackKm, stops, skippedStops, lodgings, closures } = route;
    const created = await createTrip({
      trip: { ...values, source: format, trackKm },
      stops,
      skippedStops,
      lodgings,
      closures,
    });
    if (created) {
      showTrip(created.id);
    }
  }

  return (
    <FormScreen
      title={t('routeFiles.import')}
      form={form}
      onSubmit={save}
      pinned={<TextField name="name" label={t('trips.name')} />}>
      <ImportMap route={route} />
      <ImportSummary route={route} />
      <VehicleField name="vehicleType" />
    </FormScreen>
  );
}
