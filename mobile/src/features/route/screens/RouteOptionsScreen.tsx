import { useNavigation } from '@react-navigation/native';
import { AVOIDABLE, tripBodySchema } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedValues } from '../../../components/form/changed-values';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { typedDecimal, typedNumber } from '../../../components/form/typed-values';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { Card } from '../../../components/ui/Card';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Column } from '../../../components/ui/Column';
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

function RouteOptions({ content: { trip } }: TripView): ReactNode {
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
  const { value: avoided = [], onChange: setAvoided } = useController({
    control: form.control,
    name: 'avoid',
  }).field;

  return (
    <FormScreen
      title={t('routeOptions.title')}
      form={form}
      onSubmit={values =>
        updateTrip(trip.id, changedValues(form, values)).then(() => navigation.goBack())
      }>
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
      <FieldFrame label={t('routeOptions.roads')} hint={t('routeOptions.avoidHint')}>
        <Column>
          {AVOIDABLE.map(kind => (
            <CheckRow
              key={kind}
              label={t(`routeOptions.avoid.${kind}`)}
              checked={avoided.includes(kind)}
              onChange={on =>
                setAvoided(on ? [...avoided, kind] : avoided.filter(other => other !== kind))
              }
            />
          ))}
        </Column>
      </FieldFrame>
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
