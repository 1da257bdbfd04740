import type { PlannedStop } from '@sulear/core/itinerary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import type { PickedPlace } from '../../places';
import { CampsiteList } from './CampsiteList';

interface NearbyCampsitesProps {
  stop: PlannedStop;
  onChoose: (place: PickedPlace) => void;
}

export function NearbyCampsites({ stop, onChoose }: NearbyCampsitesProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        look="outline"
        icon={open ? 'chevron-up' : 'tent'}
        aria-expanded={open}
        label={t('lodging.campsitesNear', { name: stopName(stop) })}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <CampsiteList
          near={stop.stop}
          onChoose={place => {
            setOpen(false);
            onChoose(place);
          }}
        />
      )}
    </>
  );
}
