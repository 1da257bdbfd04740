import { useNavigation } from '@react-navigation/native';
import { nightPriceIn, PRICED_STYLES } from '@sulear/core/estimate';
import { LODGING_TYPES, tripBodySchema, tripLodgingStyle } from '@sulear/core/records';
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
import { Stepper } from '../../../../components/ui/Stepper';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { updateTrip, type TripView } from '../../../trips';
import { useEstimate } from '../../estimate';
import { SumRow } from '../SumRow';
import { CountryNights } from './CountryNights';
import { EstimateNotice } from './EstimateNotice';

const TRAVELLERS = tripBodySchema.shape.travellers.unwrap();

/** Each choice is saved at once, so that the figures under it follow. */
export function LodgingEstimate(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const navigation = useNavigation();
  const { trip } = view.content;
  const estimate = useEstimate(view);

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
        <Stepper
          label={t('nightPrices.travellers')}
          value={trip.travellers}
          min={TRAVELLERS.minValue!}
          max={TRAVELLERS.maxValue!}
          onChange={travellers => attempt(updateTrip(trip.id, { travellers }))}
        />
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
      </ScrollContent>
    </Screen>
  );
}
