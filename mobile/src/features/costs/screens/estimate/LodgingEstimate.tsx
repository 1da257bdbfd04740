import { useNavigation } from '@react-navigation/native';
import { nightPriceIn, PRICED_STYLES } from '@sulear/core/estimate';
import { LODGING_TYPES, tripLodgingStyle } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../../components/form/FieldFrame';
import { LODGING_ICONS } from '../../../../components/trips/lodging-icons';
import { Chips } from '../../../../components/ui/Chips';
import { Column } from '../../../../components/ui/Column';
import { attempt } from '../../../../components/ui/feedback';
import { Flag } from '../../../../components/ui/Flag';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollContent } from '../../../../components/ui/ScrollContent';
import { SumRow } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { updateTrip, type TripView } from '../../../trips';
import { useCosts } from '../../estimate';
import { TallyCard } from '../forecast/TallyCard';
import { CountryNights } from './CountryNights';
import { CountStepper } from './CountStepper';
import { EstimateNotice } from './EstimateNotice';
import { PlannedCosts } from './PlannedCosts';

/** Each choice is saved at once, so that the figures under it follow. */
export function LodgingEstimate(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const navigation = useNavigation();
  const { trip } = view.content;
  const { estimate, forecast } = useCosts(view);

  const prices = PRICED_STYLES.map(style => {
    const { unitPriceBRL, source } = nightPriceIn(trip, null, style);
    return facts(
      t(`nightPrices.summaries.${style}`, { price: format.roundMoney(unitPriceBRL) }),
      source === 'startingGuess' && t('nightPrices.sources.startingGuess'),
    );
  });

  return (
    <Screen title={t('nightPrices.title')} leave="back">
      <ScrollContent>
        <CountStepper content={view.content} field="travellers" />
        <FieldFrame label={t('nightPrices.style')}>
          <Chips
            label={t('nightPrices.style')}
            choices={LODGING_TYPES.map(value => ({
              value,
              label: t(`stopForm.styles.${value}`),
              icon: LODGING_ICONS[value],
            }))}
            value={tripLodgingStyle(trip)}
            onChange={lodgingStyle => attempt(updateTrip(trip.id, { lodgingStyle }))}
          />
        </FieldFrame>
        <Column>
          <SumRow
            label={t('nightPrices.prices')}
            notes={prices}
            onPress={() => navigation.navigate('NightPrices', { tripId: trip.id })}
          />
          <SumRow
            total
            label={t('common.nights', { count: estimate.lodging.nights })}
            notes={[t('nightPrices.replaced')]}
            amountBRL={estimate.lodging.costBRL}
          />
        </Column>
        <EstimateNotice estimate={estimate} />
        {estimate.countries.map(country => (
          <CountryNights
            key={country.countryCode}
            trip={trip}
            country={country}
            emblem={<Flag country={country.countryCode} />}
            title={words.country(country.countryCode)}
          />
        ))}
        <PlannedCosts
          trip={trip}
          lines={forecast.planned.filter(({ cost }) => cost.category === 'lodging')}
        />
        <TallyCard tally={forecast.categories.lodging} />
      </ScrollContent>
    </Screen>
  );
}
