import { useNavigation } from '@react-navigation/native';
import { crossingsOf } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { tripScreen, type TripView } from '../../trips';
import { crossingName } from '../crossing-words';
import { CrossingDetail } from './CrossingDetail';

interface FoundCrossingProps extends TripView {
  crossingKey: string;
}

export const CrossingScreen = tripScreen(FoundCrossing);

function FoundCrossing({ crossingKey, content, itinerary }: FoundCrossingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const crossing = crossingsOf(itinerary).find(({ key }) => key === crossingKey);
  return (
    <Screen title={crossing ? crossingName(crossing) : content.trip.name} leave="back">
      {crossing ? (
        <CrossingDetail
          key={crossingKey}
          content={content}
          itinerary={itinerary}
          crossing={crossing}
        />
      ) : (
        <EmptyState icon="sign-direction" message={t('crossings.gone')}>
          <Button look="plain" label={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
