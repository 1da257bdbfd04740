import { useNavigation } from '@react-navigation/native';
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
  const navigation = useNavigation();
  const [busy, whileBusy] = useBusy();

  async function leave(): Promise<void> {
    if ((await confirmAndLeave(trip)) && navigation.isFocused()) {
      showMyTrips();
    }
  }

  return (
    <Button
      small
      look="dangerPlain"
      icon="exit-to-app"
      label={t('companions.leave')}
      busy={busy}
      onPress={() => whileBusy(leave())}
    />
  );
}
