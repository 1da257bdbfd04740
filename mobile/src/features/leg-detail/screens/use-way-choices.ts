import { legByRoad, type Leg } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '../../../components/ui/feedback';
import type { TripContent } from '../../../data/library';
import { useWays } from '../../legs';
import { takeWay } from '../actions';

export interface WayChoice {
  index: number;
  name: string;
  /** Where it is apart from the other ways. */
  namedAt: Point | null;
  /** The leg as it would be. */
  leg: Leg;
  taken: boolean;
  take: () => unknown;
}

export interface WayChoices {
  /** Undefined until they are known. */
  choices: WayChoice[] | undefined;
  error: Error | null;
  retry: () => void;
}

export function useWayChoices(content: TripContent, leg: Leg): WayChoices {
  const { t } = useTranslation();
  const { ways, current, error, retry } = useWays(content, leg);
  const choices = useMemo(
    () =>
      ways?.map((way, index): WayChoice => {
        const unnamed = index === 0 ? t('ways.usual') : t('ways.numbered', { number: index + 1 });
        const name = way.label?.name || unnamed;
        const taken = index === current;
        const take = (): unknown => taken || attempt(takeWay(leg, way, name));
        return { index, name, namedAt: way.label, leg: legByRoad(leg, way), taken, take };
      }),
    [ways, current, leg, t],
  );
  return { choices, error, retry };
}
