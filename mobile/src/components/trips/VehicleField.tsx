import type { VehicleType } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '../form/ChipsField';
import type { IconName } from '../ui/Icon';

/** In the order that fits two rows of chips on the narrowest phone. */
export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  car: 'car-side',
  motorcycle: 'motorbike',
  '4x4': 'car-lifted-pickup',
  motorhome: 'rv-truck',
  other: 'compass-outline',
};

interface VehicleFieldProps {
  name: string;
}

export function VehicleField({ name }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation();
  const choices = (Object.keys(VEHICLE_ICONS) as VehicleType[]).map(value => ({
    value,
    label: t(`common.vehicles.${value}`),
    icon: VEHICLE_ICONS[value],
  }));
  return <ChipsField name={name} label={t('common.vehicle')} choices={choices} />;
}
