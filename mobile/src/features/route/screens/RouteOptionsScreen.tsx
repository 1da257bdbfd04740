import { useNavigation } from '@react-navigation/native';
import { tripBodySchema } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedValues } from '../../../components/form/changed-values';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { typedDecimal, typedNumber } from '../../../components/form/typed-values';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { AvoidField } from '../../../components/trips/AvoidField';
import { Card } from '../../../components/ui/Card';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { tripScreen, updateTrip, type TripView } from '../../trips';

const { dailyDrivingHours, tankLitres, kmPerLitre } = tripBodySchema.shape;
const HOURS = dailyDrivingHours.unwrap();
const schema = tripBodySchema
  .pick({ dailyDrivingHours: true, avoid: true })
  .extend({ tankLitres: typedNumber(tankLitres), kmPerLitre: typedDecimal(kmPerLitre) });

export const RouteOptionsScreen = tripScreen(RouteOptions);

function RouteOptions({ content: { trip }, only }: TripView & { only?: 'range' }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const form = useSchemaForm(schema, {
    dailyDrivingHours: trip.dailyDrivingHours,
    avoid: trip.avoid,
    tankLitres: format.editable(trip.tankLitres),
    kmPerLitre: format.editable(trip.kmPerLitre),
  });
  const hours = useController({ control: form.control, name: 'dailyDrivingHours' }).field;

  return (
    <FormScreen
      title={t(only ? 'routeOptions.range' : 'routeOptions.title')}
      form={form}
      onSubmit={values =>
        updateTrip(trip.id, changedValues(form, values)).then(() => navigation.goBack())
      }>
      {!only && (
        <>
          <Card>
            <Stepper
              label={t('routeOptions.dailyLimit')}
              value={hours.value!}
              text={format.duration(hours.value! * 60)}
              min={HOURS.minValue!}
              max={HOURS.maxValue!}
              onChange={hours.onChange}
            />
            <Text variant="caption">{t('routeOptions.dailyLimitHint')}</Text>
          </Card>
          <AvoidField label={t('routeOptions.roads')} />
        </>
      )}
      <NumberField
        name="tankLitres"
        label={t('routeOptions.tank')}
        hint={t('routeOptions.tankHint')}
        suffix="L"
        optional
      />
      <NumberField name="kmPerLitre" label={t('trips.kmPerLitre')} suffix="km/L" optional />
    </FormScreen>
  );
}
