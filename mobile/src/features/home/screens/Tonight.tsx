import { useNavigation } from '@react-navigation/native';
import { needsBed, type Day } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LODGING_ICONS } from '../../../components/trips/lodging-icons';
import { navigateTo } from '../../../components/trips/NavigateButton';
import { IconButton } from '../../../components/ui/IconButton';
import { showAhead } from '../../position';
import type { TripView } from '../../trips';
import { HomeRow } from './HomeRow';

interface TonightProps extends TripView {
  day: Day;
}

/** The night's bed and the way to it or, with none, the beds ahead. */
export function Tonight({ content, itinerary, day }: TonightProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tripId = content.trip.id;
  const lodging = day.stay?.lodging;

  if (lodging) {
    return (
      <HomeRow
        icon={LODGING_ICONS[lodging.type]}
        title={t('home.tonight')}
        detail={lodging.name}
        onPress={() => navigation.navigate('LodgingForm', { tripId, lodgingId: lodging.id })}>
        <IconButton
          look="outline"
          icon="directions"
          label={`${t('routeWords.navigate')}: ${lodging.name}`}
          onPress={() => navigateTo(lodging)}
        />
      </HomeRow>
    );
  }
  return (
    needsBed(itinerary, day, day.date) && (
      <HomeRow
        icon="bed-outline"
        title={t('home.tonight')}
        detail={t('home.noBed')}
        onPress={() => showAhead(tripId, 'sleep')}>
        <IconButton
          look="outline"
          icon="plus"
          label={t('lodging.add')}
          onPress={() => navigation.navigate('LodgingForm', { tripId, day: day.day })}
        />
      </HomeRow>
    )
  );
}
