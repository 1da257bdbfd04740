import { useNavigation } from '@react-navigation/native';
import type { Forecast } from '@sulear/core/estimate';
import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { Flag } from '../../../../components/ui/Flag';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import type { Figure } from '../../estimate';
import { useWorkings } from './use-workings';

interface FigureLinesProps {
  title: string;
  trip: Trip;
  forecast: Forecast;
  figure: Figure;
  /** Shows only this country's. */
  only?: string | null;
}

/** The allowance or the tolls of each country, each opening to the figure that prices it. */
export function FigureLines({ title, trip, forecast, figure, only }: FigureLinesProps): ReactNode {
  const navigation = useNavigation();
  const workings = useWorkings(trip);
  const lines = [...(figure === 'toll' ? forecast.tolls : forecast.allowances)].filter(
    ({ countryCode }) => only === undefined || countryCode === only,
  );
  return (
    lines.length > 0 && (
      <SumCard title={title}>
        {lines.map((line, index) => {
          const { countryCode } = line;
          const isToll = 'booths' in line;
          return (
            <SumRow
              key={index}
              {...(isToll ? workings.tolls(line) : workings.allowance(line, forecast.average))}
              emblem={only === undefined && <Flag country={countryCode} />}
              onPress={
                countryCode && !(isToll && line.kind === 'mapped')
                  ? () => navigation.navigate('Figure', { tripId: trip.id, figure, countryCode })
                  : undefined
              }
            />
          );
        })}
      </SumCard>
    )
  );
}
