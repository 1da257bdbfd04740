import { useNavigation } from '@react-navigation/native';
import type { Balance, ProjectionLine } from '@sulear/core/estimate';
import type { Decimal } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useFormat } from '../../../i18n/format';
import type { TripView } from '../../trips';
import { useCosts } from '../estimate';
import { EstimateNotice } from './estimate/EstimateNotice';
import { EstimateSplit } from './estimate/EstimateSplit';
import { SumCard } from './SumCard';
import { SumRow } from './SumRow';

export function ProjectionDetail(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { trip } = view.content;
  const { budgetBRL } = trip;
  const { lastReached } = view.itinerary;
  const costs = useCosts(view);
  const { estimate, spent, projected, balanceNow, balanceAtEnd } = costs;

  function workingOf(line: ProjectionLine): string {
    const working = t(estimate.underWay ? 'projection.underWay' : 'projection.greater', {
      ahead: format.money(line.aheadBRL),
      estimate: format.money(line.behindBRL),
      spent: format.money(line.spentBRL),
    });
    return Number(line.paidAheadBRL) > 0
      ? t('projection.paidAhead', { working, paid: format.money(line.paidAheadBRL) })
      : working;
  }

  function balanceRow(label: string, usedBRL: Decimal, left: Balance | null): ReactNode {
    if (!left || !budgetBRL) {
      return null;
    }
    const terms = left.overspendBRL ? [usedBRL, budgetBRL] : [budgetBRL, usedBRL];
    return (
      <SumRow
        label={left.overspendBRL ? t('costs.overspend') : label}
        color={left.overspendBRL ? 'danger' : undefined}
        working={terms.map(term => format.money(term)).join(' − ')}
        amountBRL={left.overspendBRL ?? left.remainingBRL}
      />
    );
  }

  return (
    <Screen title={t('projection.title')} leave="back">
      <ScrollContent>
        <EstimateNotice estimate={estimate} />
        <SumCard title={t('projection.atEnd')} testID="projection">
          <SumRow
            label={t('costs.categories.fuel')}
            working={workingOf(projected.fuel)}
            amountBRL={projected.fuel.projectedBRL}
            onPress={() => navigation.navigate('FuelEstimate', { tripId: trip.id })}
          />
          <SumRow
            label={t('costs.categories.lodging')}
            working={workingOf(projected.lodging)}
            amountBRL={projected.lodging.projectedBRL}
            onPress={() => navigation.navigate('LodgingEstimate', { tripId: trip.id })}
          />
          <SumRow
            label={t('projection.rest')}
            working={t('projection.restWorking')}
            amountBRL={projected.otherSpentBRL}
          />
          <SumRow
            total
            label={t('costs.projected')}
            notes={[t(estimate.fuel ? 'costs.leavesOut' : 'costs.leavesOutFuel')]}
            amountBRL={projected.totalBRL}
          />
          {balanceRow(t('projection.leftAtEnd'), projected.totalBRL, balanceAtEnd)}
        </SumCard>
        {lastReached && (
          <>
            <EstimateSplit trip={trip} costs={costs} part="fuel" reached={lastReached} />
            <EstimateSplit trip={trip} costs={costs} part="lodging" reached={lastReached} />
          </>
        )}
        <SumCard title={t('projection.soFar')}>
          {spent.categories.map(({ category, amountBRL }) => (
            <SumRow
              key={category}
              label={t(`costs.categories.${category}`)}
              amountBRL={amountBRL}
            />
          ))}
          <SumRow total label={t('costs.spent')} amountBRL={spent.totalBRL} />
          {balanceRow(t('costs.remaining'), spent.totalBRL, balanceNow)}
        </SumCard>
      </ScrollContent>
    </Screen>
  );
}
