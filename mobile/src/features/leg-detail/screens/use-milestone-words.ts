import type { MarkOf } from '@sulear/core/contract';
import { ferryRideAt, type Crossing, type Milestone } from '@sulear/core/itinerary';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import type { IconName } from '../../../components/ui/Icon';
import { useFormat } from '../../../i18n/format';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { crossingName } from '../../crossings';
import { stationName, stationPlace } from '../fuel';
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

  function tollName({ name, near }: MarkOf<'toll'>): string {
    return name || (near ? t('legDetail.tollNear', { place: near }) : t('legDetail.toll'));
  }

  function fuelWords({ mark, next, isLast, fillUp }: Milestone & { kind: 'fuel' }): MilestoneWords {
    const station = mark ?? fillUp;
    const name = station ? stationName(station) : t('legDetail.fuel');
    const km = next && words.atLeast(format.km(next.km), next.atLeast);
    const after = km && t(isLast ? 'legDetail.lastFuel' : 'legDetail.nextFuel', { km });
    if (!fillUp) {
      const detail = after ?? t('legDetail.fuelAgain');
      return { icon: 'gas-station-outline', title: name, detail, warns: isLast };
    }
    const detail = facts(
      isLast ? after : t('legDetail.tankFor', { km: format.km(fillUp.nextKm) }),
      fillUp.reason === 'dearer' && t('legDetail.dearerAhead'),
    );
    return {
      icon: 'gas-station',
      title: t('legDetail.fillUp', { where: stationPlace(fillUp) }),
      detail,
      warns: isLast,
    };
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
        return { icon: 'cash', title: tollName(mark), detail };
      }
      case 'fuel':
        return fuelWords(milestone);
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
