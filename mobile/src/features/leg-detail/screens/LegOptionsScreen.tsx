import { useNavigation } from '@react-navigation/native';
import { tripBodySchema } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { AvoidField } from '../../../components/trips/AvoidField';
import { legName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { avoidOnLeg, avoidTheSame } from '../actions';
import { legScreen, type LegView } from './WithLeg';

const schema = tripBodySchema.pick({ avoid: true });

export const LegOptionsScreen = legScreen(LegOptions);

function LegOptions({ content: { trip }, leg }: LegView): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(schema, { avoid: leg.avoid });
  const ticked = useWatch({ control: form.control, name: 'avoid' }) ?? [];

  return (
    <FormScreen
      title={t('ways.avoidTitle')}
      form={form}
      onSubmit={({ avoid }) => avoidOnLeg(trip, leg, avoid).then(() => navigation.goBack())}>
      <Text variant="button">{legName(leg)}</Text>
      <AvoidField label={t('routeOptions.roads')} />
      {Boolean(leg.way?.via.length) && <Notice message={t('ways.letsGo')} />}
      {!avoidTheSame(ticked, trip.avoid) && (
        <Button
          small
          look="outline"
          label={t('ways.likeTheTrip')}
          onPress={() => form.setValue('avoid', trip.avoid, { shouldDirty: true })}
        />
      )}
    </FormScreen>
  );
}
