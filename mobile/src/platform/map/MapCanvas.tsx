import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { toPoint } from '@sulear/core/geo';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BLANK_STYLE, CAMERA_MS, touchBox, useStyleUrl } from '../map-style';
import type { MapCanvasProps, Overlay } from './types';
import { useStyleFailure } from './use-style-failure';

// A source writes all its data out as JSON each time that it renders.
const OverlaySource = memo(function OverlaySource({ id, data, layers }: Overlay): ReactNode {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const [blank, onStyleFailure] = useStyleFailure();
  const url = useStyleUrl(saved => (blank ? null : saved));
  // Each style gets a new map: on Android a change of style drops or shuffles the overlays' layers.
  return <StyledMap key={String(url)} {...props} url={url} onStyleFailure={onStyleFailure} />;
}

interface StyledMapProps extends MapCanvasProps {
  url: string | null;
  onStyleFailure: () => void;
}

function StyledMap({
  url,
  onStyleFailure,
  label,
  overlays,
  camera,
  interactive,
  onPress,
  onGesture,
  onSettle,
}: StyledMapProps): ReactNode {
  const map = useRef<MapRef>(null);
  const lens = useRef<CameraRef>(null);
  const [firstCamera] = useState(camera);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // The camera throws until its native view exists.
    if (ready) {
      lens.current?.fitBounds(camera.bounds, {
        padding: camera.padding,
        duration: CAMERA_MS,
        easing: 'ease',
      });
    }
  }, [camera, ready]);

  async function press({ lngLat, point }: PressEvent): Promise<void> {
    const layers = overlays.flatMap(overlay => overlay.layers.map(layer => layer.id));
    const features = await map.current?.queryRenderedFeatures(touchBox(...point), { layers });
    onPress?.(toPoint(lngLat), features ?? []);
  }

  return (
    <Map
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      mapStyle={url ?? BLANK_STYLE}
      // Only a texture follows a card's round corners and its scrolling.
      androidView={interactive ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      onPress={event => press(event.nativeEvent)}
      onRegionWillChange={event => event.nativeEvent.userInteraction && onGesture?.()}
      onRegionDidChange={event => onSettle?.(event.nativeEvent)}
      onDidFinishLoadingStyle={() => setReady(true)}
      onDidFailLoadingMap={() => ready || onStyleFailure()}>
      <Camera ref={lens} initialViewState={firstCamera} />
      {overlays.map(overlay => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}
