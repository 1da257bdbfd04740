import { useNavigation } from '@react-navigation/native';
import type { RoadNight } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '../../../components/ui/feedback';
import { TextLink } from '../../../components/ui/TextLink';
import type { TripView } from '../../trips';
import { sleepInTown } from '../actions';
import { useOffers } from './use-offers';

interface TownLinksProps extends TripView {
  night: RoadNight;
  /** One small link, for a row that already names the town. */
  brief?: boolean;
}

/** Links for a row: one takes the night's own town, and one lists the others. */
export function TownLinks({ night, brief, ...view }: TownLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { own, others } = useOffers(view, night);
  const count = others.length;
  const variant = brief ? 'caption' : 'body';
  return (
    <>
      {own && !(brief && count > 0) && (
        <TextLink
          variant={variant}
          label={t('days.sleepIn', { town: own.town.name })}
          onPress={() => attempt(sleepInTown(view, own))}
        />
      )}
      {count > 0 && (
        <TextLink
          variant={variant}
          label={t(own ? 'days.otherTowns' : 'days.towns', { count })}
          onPress={() =>
            navigation.navigate('Night', { tripId: view.content.trip.id, day: night.day })
          }
        />
      )}
    </>
  );
}
