import { useNavigation } from '@react-navigation/native';
import type { NightOffer } from '@sulear/core/itinerary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { haltName } from '../../../components/trips/stop-name';
import { Column } from '../../../components/ui/Column';
import { EmptyState } from '../../../components/ui/EmptyState';
import { attempt } from '../../../components/ui/feedback';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { tripScreen, type TripView } from '../../trips';
import { sleepInTown } from '../actions';
import { TownCard } from './TownCard';
import { useOffers } from './use-offers';

export const NightScreen = tripScreen(NightTowns);

function NightTowns({ day, content, itinerary }: TripView & { day: number }): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const navigation = useNavigation();
  // Once a town is taken the night has no offers, so the screen keeps these while it closes.
  const [closing, setClosing] = useState<TripView | null>(null);
  const view = closing ?? { content, itinerary };
  const { days } = view.itinerary;
  const { own, others } = useOffers(view, days[day - 1]?.to);
  const offers = [...others, ...(own ? [own] : [])].sort((a, b) => a.minutes - b.minutes);
  const night = offers[0]?.night;

  function take(offer: NightOffer): Promise<boolean> {
    setClosing(view);
    navigation.goBack();
    return attempt(sleepInTown(view, offer));
  }

  return (
    <Screen title={t('days.whereToSleep')} leave="close">
      <ScrollContent>
        {night ? (
          <Column gap="xs">
            <Text variant="cardTitle">
              {t('stops.between', {
                from: haltName(days[night.day - 1]!.from),
                to: haltName(days[night.day + night.nights - 1]!.to),
              })}
            </Text>
            <Text variant="caption">{facts(words.when(night), t('days.townsHint'))}</Text>
          </Column>
        ) : (
          <EmptyState icon="weather-night" message={t('days.noTowns')} />
        )}
        {offers.map((offer, index) => (
          <TownCard
            key={index}
            offer={offer}
            suggested={offer === own}
            onPress={() => take(offer)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
