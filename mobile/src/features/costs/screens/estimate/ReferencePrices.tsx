import { useNavigation } from '@react-navigation/native';
import { toBRL } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { attempt } from '../../../../components/ui/feedback';
import { Flag } from '../../../../components/ui/Flag';
import { Notice } from '../../../../components/ui/Notice';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollContent } from '../../../../components/ui/ScrollContent';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';
import type { TripView } from '../../../trips';
import { takeReferencePrices, useReferenceOffers } from '../../estimate';
import { FuelKindChips } from './FuelKindChips';
import { useWorkings } from './use-workings';

/** The dated price of the trip's fuel in each of its countries, to take all at once. */
export function ReferencePrices(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { trip } = view.content;
  const workings = useWorkings(trip);
  const offers = useReferenceOffers(view);

  async function takeAll(): Promise<void> {
    if ((await attempt(takeReferencePrices(view))) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('fuel.references')} leave="back">
      <ScrollContent>
        <FuelKindChips trip={trip} hint={t('fuel.referencesHint')} />
        {offers.length === 0 ? (
          <Notice message={t('fuel.noOffers')} />
        ) : (
          <>
            <SumCard title={t('fuel.price')}>
              {offers.map(({ countryCode, reference, price }) => (
                <SumRow
                  key={countryCode}
                  {...workings.reference(reference, countryCode)}
                  emblem={<Flag country={countryCode} />}
                  label={format.country(countryCode)}
                  amountBRL={toBRL(price.pricePerLitre, price.rateToBRL)}
                />
              ))}
            </SumCard>
            <Button label={t('fuel.takeAll')} onPress={takeAll} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
