import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { frameAround } from '../../../components/map/camera';
import { overlayOf, pointFeature } from '../../../components/map/overlays';
import { attempt, showToast } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import type { OverlayLayer } from '../../../platform/map/types';
import { colors } from '../../../theme';
import type { MapContext, MapExtra } from '../../trips';
import { requestPosition, usePosition } from '../store';
import { RoadAheadPill } from './RoadAheadPill';
import { showAhead } from './show-ahead';
import { useFollowPosition } from './use-follow-position';

const LAYERS: OverlayLayer[] = [
  {
    id: 'position-halo',
    type: 'circle',
    paint: { 'circle-radius': 20, 'circle-color': colors.distanceOnShell, 'circle-opacity': 0.3 },
  },
  {
    id: 'position-dot',
    type: 'circle',
    paint: {
      'circle-radius': 6,
      'circle-color': colors.distanceOnShell,
      'circle-stroke-color': colors.onShell,
      'circle-stroke-width': 2.5,
    },
  },
];

const ROUND_ME_DEGREES = 0.08;
const ROUND_FIRST_STOP_DEGREES = 2;

/** The "my position" button and dot. Where that is not allowed, the map starts at the first stop. */
export function useMyPosition({ content, itinerary, segment, onShowOnMap }: MapContext): MapExtra {
  const { t } = useTranslation();
  const { permission, position } = usePosition();
  const [seeking, setSeeking] = useState(false);
  const [asked, setAsked] = useState(false);
  const denied = permission === 'denied';
  const found = position !== null;

  useFollowPosition();

  const showMe = useEffectEvent(() => {
    if (position) {
      onShowOnMap(frameAround(position, ROUND_ME_DEGREES));
      setSeeking(false);
    }
  });
  useEffect(() => void (seeking && found && showMe()), [seeking, found]);

  function showFirstStop(): void {
    if (content.stops[0]) {
      onShowOnMap(frameAround(content.stops[0], ROUND_FIRST_STOP_DEGREES));
    }
  }

  // Elsewhere it would pull the drawer down over what the traveller came to read.
  const open = useEffectEvent(() => denied && segment === 'route' && showFirstStop());
  useEffect(() => void open(), []);

  async function locate(): Promise<void> {
    if (permission === 'granted' || (await requestPosition())) {
      setSeeking(true);
      setAsked(true);
    } else {
      showToast({ message: t('position.denied') });
      showFirstStop();
    }
  }

  const dot = useMemo(
    () => overlayOf('position', LAYERS, position ? [pointFeature(position)] : []),
    [position],
  );
  return {
    overlays: [dot],
    button: !denied && (
      <Row style={styles.control}>
        {permission === 'granted' && segment === 'route' && (
          <RoadAheadPill
            view={{ content, itinerary }}
            position={position}
            asked={asked}
            onPress={() => showAhead(content.trip.id)}
          />
        )}
        <IconButton
          look="floating"
          icon={found ? 'crosshairs-gps' : 'crosshairs'}
          color={found ? 'distance' : 'heading'}
          label={t('position.button')}
          onPress={() => attempt(locate())}
        />
      </Row>
    ),
  };
}

const styles = StyleSheet.create({
  control: { alignItems: 'flex-end', pointerEvents: 'box-none' },
});
