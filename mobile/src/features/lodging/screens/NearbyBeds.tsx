import { pointOfHalt, type Halt } from '@sulear/core/itinerary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { haltName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import type { PickedPlace } from '../../places';
import { BedList } from './BedList';

interface NearbyBedsProps {
  halt: Halt;
  onChoose: (place: PickedPlace) => void;
}

export function NearbyBeds({ halt, onChoose }: NearbyBedsProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        look="outline"
        icon={open ? 'chevron-up' : 'bed-outline'}
        aria-expanded={open}
        label={
          halt.kind === 'stop' || halt.town
            ? t('lodging.bedsNear', { name: haltName(halt) })
            : t('lodging.bedsNearby')
        }
        onPress={() => setOpen(!open)}
      />
      {open && (
        <BedList
          near={pointOfHalt(halt)}
          onChoose={place => {
            setOpen(false);
            onChoose(place);
          }}
        />
      )}
    </>
  );
}
