import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui/Screen';
import { tripScreen, type TripView } from '../../trips';

function Ahead(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('ahead.title')} leave="back">
      {null}
    </Screen>
  );
}

export const AheadScreen = tripScreen<TripView>(Ahead);
