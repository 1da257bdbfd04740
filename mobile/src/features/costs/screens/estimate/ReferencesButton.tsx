import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';

interface ReferencesButtonProps {
  tripId: string;
}

export function ReferencesButton({ tripId }: ReferencesButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      small
      look="outline"
      icon="earth"
      label={t('fuel.seeReferences')}
      onPress={() => navigation.navigate('ReferencePrices', { tripId })}
    />
  );
}
