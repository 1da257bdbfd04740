import type { PlaceKind } from '@sulear/core/contract';
import { BED_KINDS, type RowAhead, type ServiceRow } from '@sulear/core/places';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import type { IconName } from '../../../components/ui/Icon';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken } from '../../../i18n/route-words';
import { useMilestoneWords } from '../../leg-detail';
import { PLACE_ICONS } from '../../places';

interface RowWords {
  icon: IconName;
  title: string;
  detail: string;
  warning?: string | null;
}

const COUNTED: [word: 'fuel' | 'bed' | 'hospital' | 'workshop', kinds: readonly PlaceKind[]][] = [
  ['fuel', ['fuel']],
  ['bed', BED_KINDS],
  ['hospital', ['hospital']],
  ['workshop', ['mechanic', 'tyres']],
];

export function useRowWords(row: RowAhead, isUnderItsTown: boolean): RowWords {
  const { t } = useTranslation();
  const format = useFormat();
  const milestoneWords = useMilestoneWords();
  const offRoad = row.offKm >= 1 && t('ahead.offRoad', { km: format.km(Math.round(row.offKm)) });
  // A height matters where one stays or climbs, not at a pump.
  const isPump = row.kind === 'service' && row.place.kind === 'fuel';
  const where = facts(
    offRoad && unbroken(offRoad),
    !isPump && row.metres !== null && format.metres(row.metres),
  );
  const abroad = row.abroad && t('ahead.abroad', { country: format.country(row.abroad) });

  function count(services: ServiceRow[]): string {
    return facts(
      ...COUNTED.map(([word, kinds]) => {
        const { length } = services.filter(({ place }) => kinds.includes(place.kind));
        return length > 0 && unbroken(t(`ahead.counts.${word}`, { count: length }));
      }),
    );
  }

  function serviceWords({ place, fuel }: ServiceRow): RowWords {
    const kind = t(`places.kinds.${place.kind}`);
    const placed = place.town
      ? t(place.isInTown ? 'ahead.in' : 'ahead.near', { kind, town: place.town.name })
      : kind;
    const next = fuel && milestoneWords(fuel).detail;
    return {
      icon: PLACE_ICONS[place.kind],
      title: place.name || placed,
      detail: facts(place.name && (isUnderItsTown ? kind : placed), where, !fuel?.isLast && next),
      warning: facts(abroad, fuel?.isLast && next),
    };
  }

  switch (row.kind) {
    case 'service':
      return serviceWords(row);
    case 'town': {
      const { kind, name } = row.place;
      const detail = facts(!row.isFolded && t(`places.kinds.${kind}`), count(row.services), where);
      return { icon: PLACE_ICONS[kind], title: name, detail, warning: abroad };
    }
    case 'stop': {
      const number = t('ahead.stop', { number: row.stop.index + 1 });
      const detail = facts(number, count(row.services), where);
      return { icon: 'map-marker', title: stopName(row.stop), detail };
    }
    case 'crossing': {
      const words = milestoneWords({ ...row, atKm: row.crossing.atKm });
      return { ...words, detail: facts(words.detail, where) };
    }
  }
}
