import {
  ferryRideAt,
  findCrossingNote,
  isBorderAboard,
  type Crossing,
} from '@sulear/core/itinerary';
import type { CrossingNote } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rail } from '../../../components/trips/Rail';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { crossingName, kmFromStop } from '../crossing-words';
import { showCrossing } from './show-crossing';

interface CrossingRowProps {
  crossing: Crossing;
  notes: CrossingNote[];
}

export function CrossingRow({ crossing, notes }: CrossingRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const { kind, leg, atKm } = crossing;
  const ride = kind === 'ferry' && ferryRideAt(leg, atKm);
  // The ferry's row, just above, has named and placed it.
  const aboard = isBorderAboard(crossing);
  const note = findCrossingNote(notes, crossing);
  const detail = facts(
    ride && t('route.byFerry', { km: format.km(ride.km) }),
    !aboard && kmFromStop(crossing, format),
    words.wait(note.waitMinutes ?? 0),
  );
  return (
    <Rail
      testID={kind}
      icon={ride ? 'ferry' : 'boom-gate-outline'}
      onPress={() => showCrossing(crossing)}>
      <Column>
        <Text numberOfLines={2}>{aboard ? t('crossings.aboard') : crossingName(crossing)}</Text>
        {detail !== '' && <Text variant="caption">{detail}</Text>}
        {note.text !== '' && (
          <Text variant="caption" color="body" numberOfLines={1}>
            {note.text}
          </Text>
        )}
      </Column>
    </Rail>
  );
}
