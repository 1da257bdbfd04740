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
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BLANK_STYLE, CAMERA_MS, STYLE_URL, touchBox } from './base-style';
import type { MapCanvasProps } from './types';
import { useStyleFailure } from './use-style-failure';

export function MapCanvas({
  label,
  overlays,
  camera,
  interactive,
  onPress,
  onGesture,
  onZoom,
}: MapCanvasProps): ReactNode {
  const map = useRef<MapRef>(null);
  const lens = useRef<CameraRef>(null);
  const [firstCamera] = useState(camera);
  const [ready, setReady] = useState(false);
  const [styleFailed, onStyleFailure] = useStyleFailure();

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
      mapStyle={styleFailed ? BLANK_STYLE : STYLE_URL}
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
      onRegionDidChange={event => onZoom?.(event.nativeEvent.zoom)}
      onDidFinishLoadingStyle={() => setReady(true)}
      onDidFailLoadingMap={() => ready || onStyleFailure()}>
      <Camera ref={lens} initialViewState={firstCamera} />
      {overlays.map(({ id, data, layers }) => (
        <GeoJSONSource key={id} id={id} data={data}>
          {layers.map(layer => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
    </Map>
  );
}
