import type { CountryEstimate } from '@sulear/core/estimate';
import type { PlannedStop } from '@sulear/core/itinerary';
import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../../components/trips/stop-name';
import { Flag } from '../../../../components/ui/Flag';
import { useFormat } from '../../../../i18n/format';
import { useRouteWords } from '../../../../i18n/route-words';
import type { Costs } from '../../estimate';
import { SumCard } from '../SumCard';
import { SumRow, type SumRowProps } from '../SumRow';
import { useWorkings } from './use-workings';

interface EstimateSplitProps {
  trip: Trip;
  costs: Costs;
  part: 'fuel' | 'lodging';
  reached: PlannedStop;
}

/** How the last stop reached cuts a part of the estimate into "so far" and "ahead". */
export function EstimateSplit({ trip, costs, part, reached }: EstimateSplitProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const workings = useWorkings(trip);
  const whole = costs.estimate[part];
  const { behindBRL, aheadBRL, settledBRL } = costs.projected[part];
  if (!whole) {
    return null;
  }

  function rowsOf({ countryCode, fuel, lodging }: CountryEstimate): SumRowProps[] {
    if (part === 'lodging') {
      return lodging.lines.map(workings.lodging);
    }
    const label = words.country(countryCode);
    return fuel ? [{ ...workings.fuel(fuel, countryCode), label, notes: [] }] : [];
  }

  const working = t('projection.aheadWorking', {
    whole: format.money(whole.costBRL),
    behind: format.money(behindBRL),
  });

  return (
    <SumCard
      testID={`${part}-split`}
      title={t(`projection.upTo.${part}`, { name: stopName(reached) })}>
      {costs.estimate.behind.map(country =>
        rowsOf(country).map((row, index) => (
          <SumRow key={index} {...row} emblem={<Flag country={country.countryCode} />} />
        )),
      )}
      <SumRow total label={t('projection.behind')} amountBRL={behindBRL} />
      <SumRow
        label={t('projection.ahead')}
        working={
          Number(settledBRL) > 0
            ? t('projection.lessSettled', { working, settled: format.money(settledBRL) })
            : working
        }
        amountBRL={aheadBRL}
      />
    </SumCard>
  );
}
