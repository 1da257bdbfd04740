import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { useBusy } from '../../../components/ui/use-busy';
import { showMyTrips } from '../../trips';
import { confirmAndLeave } from '../actions';

interface LeaveButtonProps {
  trip: Trip;
}

export function LeaveButton({ trip }: LeaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const [busy, whileBusy] = useBusy();
  return (
    <Button
      small
      look="dangerPlain"
      icon="exit-to-app"
      label={t('companions.leave')}
      busy={busy}
      onPress={() => whileBusy(confirmAndLeave(trip).then(left => left && showMyTrips()))}
    />
  );
}
