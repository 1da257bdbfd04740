import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Select } from '../../../components/form/Select';
import { Column } from '../../../components/ui/Column';
import { useLibrary, type TripContent } from '../../../data/library';

interface Choosing {
  trips: TripContent[];
  /** Undefined when there is no trip. */
  chosen: TripContent | undefined;
  choose: (tripId: string) => void;
}

interface TripChoiceProps extends Choosing {
  /** What the import would add to the chosen trip. */
  children: ReactNode;
}

/** Unless told, it starts on the unfinished trip that was changed last. */
export function useTripChoice(firstId = ''): Choosing {
  const library = useLibrary();
  const [tripId, choose] = useState(firstId);
  const isDone = ({ trip }: TripContent): number => Number(trip.status === 'done');
  const trips = Object.values(library).sort(
    (a, b) => isDone(a) - isDone(b) || b.trip.updatedAt - a.trip.updatedAt,
  );
  return { trips, chosen: library[tripId] ?? trips[0], choose };
}

export function TripChoice({ trips, chosen, choose, children }: TripChoiceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="s">
      <FieldFrame label={t('routeFiles.trip')}>
        <Select
          label={t('routeFiles.trip')}
          options={trips.map(({ trip }) => ({ value: trip.id, label: trip.name }))}
          value={chosen?.trip.id ?? ''}
          onChange={choose}
        />
      </FieldFrame>
      {children}
    </Column>
  );
}
