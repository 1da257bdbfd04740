import { localDay } from '@sulear/core/calendar';
import type { PlannedStop } from '@sulear/core/itinerary';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import { attempt } from '../../../components/ui/feedback';
import { arriveAt } from '../actions';

interface ArrivedButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'look' | 'icon' | 'style'
> {
  stop: PlannedStop;
}

export function ArrivedButton({ stop, ...look }: ArrivedButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      small
      label={t('home.arrived')}
      aria-label={`${t('home.arrived')}: ${stopName(stop)}`}
      onPress={() => attempt(arriveAt(stop, localDay()))}
      {...look}
    />
  );
}
