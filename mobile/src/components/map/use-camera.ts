import type { Bbox } from '@sulear/core/geo';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapCamera } from '../../platform/map/types';
import { cameraOn, type Covered } from './camera';

interface Lens {
  camera: MapCamera;
  /** Leaves the map where the traveller has it, until `release` or a new focus. */
  hold: () => void;
  release: () => void;
}

/** Frames the focus or else the whole route, following edits and the drawer. */
export function useCamera(
  [west, south, east, north]: Bbox,
  focus: Bbox | null,
  { top, right, bottom }: Covered,
): Lens {
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState({ focus });
  const [held, setHeld] = useState<MapCamera | null>(null);
  const whole = useMemo((): Bbox => [west, south, east, north], [west, south, east, north]);
  const box = frame.focus ?? whole;
  // A new `frame` makes a new camera, so the map comes back even to the box that it last framed.
  const wanted = useMemo(
    () => frame && cameraOn(box, { top, right, bottom }, { width, height }),
    [frame, box, top, right, bottom, width, height],
  );

  function release(): void {
    setFrame({ focus });
    setHeld(null);
  }

  if (frame.focus !== focus) {
    release();
  }
  const camera = held ?? wanted;
  return { camera, hold: () => setHeld(camera), release };
}
