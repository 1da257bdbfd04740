import { useNavigation } from '@react-navigation/native';
import { costsAt } from '@sulear/core/estimate';
import type { CrossingPlace, TripContent } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';

interface CostRowsProps {
  content: TripContent;
  place: CrossingPlace;
}

/** The costs planned at a crossing. A ferry with none asks for its fare. */
export function CostRows({ content: { trip, plannedCosts }, place }: CostRowsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const costs = costsAt(plannedCosts, place);
  if (costs.length === 0 && place.between === 'ferry') {
    return (
      <SettingsRow
        icon="ticket-outline"
        tone="warning"
        title={t('plannedCosts.fare')}
        detail={t('plannedCosts.noFare')}
        onPress={() => navigation.navigate('PlannedCost', { tripId: trip.id, at: place })}
      />
    );
  }
  return costs.map(({ id, name, amount, currency, perPerson }) => (
    <SettingsRow
      key={id}
      icon="ticket-outline"
      title={name}
      detail={facts(
        format.roundMoney(amount, currency),
        t(perPerson ? 'plannedCosts.perPerson' : 'plannedCosts.forAll'),
      )}
      onPress={() => navigation.navigate('PlannedCost', { tripId: trip.id, costId: id })}
    />
  ));
}
