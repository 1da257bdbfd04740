import { useNavigation } from '@react-navigation/native';
import type { Estimate } from '@sulear/core/estimate';
import { tripLodgingStyle } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LODGING_ICONS } from '../../../../components/trips/lodging-icons';
import { Column } from '../../../../components/ui/Column';
import { Flag } from '../../../../components/ui/Flag';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { space } from '../../../../theme';
import type { TripView } from '../../../trips';
import { useReferenceOffers } from '../../estimate';
import { CATEGORY_ICONS } from '../category-icons';
import { SumCard } from '../SumCard';
import { SumRow } from '../SumRow';
import { EstimatePart } from './EstimatePart';
import { FuelQuestions } from './FuelQuestions';
import { ReferencesButton } from './ReferencesButton';

interface EstimateCardProps extends TripView {
  estimate: Estimate;
}

export function EstimateCard({ estimate, ...view }: EstimateCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const navigation = useNavigation();
  const { fuel, lodging, countries } = estimate;
  const { trip } = view.content;
  const tripId = trip.id;
  const onePriceForAll =
    useReferenceOffers(view).length > 0 && Object.keys(trip.countryFuelPrices).length === 0;

  return (
    <SumCard
      testID="estimate"
      title={t('estimate.title')}
      total={words.atLeast(format.money(estimate.totalBRL), estimate.atLeast)}>
      <Column gap="m" style={styles.parts}>
        <Row wrap>
          <EstimatePart
            icon={CATEGORY_ICONS.fuel}
            name={t('fuel.title')}
            figure={fuel ? format.money(fuel.costBRL) : t('estimate.notSet')}
            detail={fuel ? format.litres(fuel.litres) : t('costs.categories.fuel')}
            onPress={() => navigation.navigate('FuelEstimate', { tripId })}
          />
          <EstimatePart
            icon={LODGING_ICONS[tripLodgingStyle(trip)]}
            name={t('nightPrices.title')}
            figure={format.money(lodging.costBRL)}
            detail={t('common.nights', { count: lodging.nights })}
            onPress={() => navigation.navigate('LodgingEstimate', { tripId })}
          />
        </Row>
        {countries.length === 0 && <Text variant="caption">{t('estimate.noRoute')}</Text>}
        {fuel && onePriceForAll && <ReferencesButton tripId={tripId} />}
      </Column>
      {!fuel && <FuelQuestions trip={trip} needs={estimate.fuelNeeds} />}
      {countries.map(({ countryCode, fuel: line, lodging: { nights }, totalBRL }) => (
        <SumRow
          key={countryCode}
          emblem={<Flag country={countryCode} />}
          label={words.country(countryCode)}
          notes={[
            facts(
              line &&
                t('fuel.litresAt', {
                  litres: format.litres(line.litres),
                  price: format.unitPrice(line.pricePerLitre, line.currency),
                }),
              t('common.nights', { count: nights }),
            ),
          ]}
          amountBRL={totalBRL}
          onPress={() => navigation.navigate('CountryEstimate', { tripId, countryCode })}
        />
      ))}
    </SumCard>
  );
}

const styles = StyleSheet.create({ parts: { paddingBottom: space.m } });
