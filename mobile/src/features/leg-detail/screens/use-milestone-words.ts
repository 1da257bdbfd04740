import type { MarkOf } from '@sulear/core/contract';
import { ferryRideAt, type Crossing, type Milestone } from '@sulear/core/itinerary';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import type { IconName } from '../../../components/ui/Icon';
import { useFormat } from '../../../i18n/format';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { crossingName } from '../../crossings';
import { useTollPrice } from './use-toll-price';

interface MilestoneWords {
  icon: IconName;
  title: string;
  detail?: string | false | null;
  warns?: boolean;
}

export function useMilestoneWords(): (milestone: Milestone) => MilestoneWords {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const tollPrice = useTollPrice();

  function markName({ kind, name, near }: MarkOf<'fuel' | 'toll'>): string {
    if (name) {
      // A toll is named after its place, and a station after its brand.
      return kind === 'fuel' && near && !name.includes(near) ? `${name}, ${near}` : name;
    }
    return near ? t(`legDetail.${kind}Near`, { place: near }) : t(`legDetail.${kind}`);
  }

  function crossingWords(crossing: Crossing): MilestoneWords {
    const ride = ferryRideAt(crossing.leg, crossing.atKm);
    const name = crossingName(crossing);
    const wait = words.wait(crossing.waitMinutes);
    if (crossing.kind === 'border') {
      const into = t('legDetail.into', { country: words.country(crossing.to) });
      const title = ride ? t('crossings.aboard') : name;
      return { icon: 'boom-gate-outline', title, detail: facts(into, wait) };
    }
    const { km, minutes } = ride ?? crossing;
    return {
      icon: 'ferry',
      title: name,
      detail: facts(format.km(km), format.duration(minutes), wait),
    };
  }

  return milestone => {
    switch (milestone.kind) {
      case 'crossing':
        return crossingWords(milestone.crossing);
      case 'stop':
        return { icon: 'map-marker-outline', title: stopName(milestone.stop) };
      case 'night': {
        const detail = facts(words.when(milestone.night), milestone.night.town?.name);
        return { icon: 'weather-night', title: t('route.roadNight'), detail };
      }
      case 'toll': {
        const { mark } = milestone;
        const detail = facts(mark.name && t('legDetail.toll'), tollPrice([mark]));
        return { icon: 'cash', title: markName(mark), detail };
      }
      case 'fuel': {
        const { mark, next, isLast } = milestone;
        const km = next && words.atLeast(format.km(next.km), next.atLeast);
        return {
          icon: 'gas-station-outline',
          title: mark ? markName(mark) : t('legDetail.fuel'),
          detail: km
            ? t(isLast ? 'legDetail.lastFuel' : 'legDetail.nextFuel', { km })
            : t('legDetail.fuelAgain'),
          warns: isLast,
        };
      }
      case 'gravel': {
        const title = t('legDetail.gravelFor', { km: format.km(milestone.lengthKm) });
        return { icon: 'road-variant', title, detail: milestone.ref };
      }
      case 'highest': {
        const detail = format.metres(milestone.metres);
        return { icon: 'image-filter-hdr', title: t('legDetail.highest'), detail };
      }
    }
  };
}
