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
import { BLANK_STYLE, CAMERA_MS, touchBox } from '../map-style';
import { tappedFeatures } from './tapped-features';
import type { MapCanvasProps, Overlay } from './types';
import { useBaseStyle } from './use-base-style';

function Source({ id, data, layers }: Overlay): ReactNode {
  return (
    layers.length > 0 && (
      <GeoJSONSource id={id} data={data}>
        {layers.map(layer => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    )
  );
}

// A source draws nothing while it waits for glyphs, so labels have one of their own. It also writes
// all its data out as JSON each time that it renders.
const OverlaySources = memo(function OverlaySources({ id, data, layers }: Overlay): ReactNode {
  const points = data.features.filter(({ geometry }) => geometry.type === 'Point');
  return (
    <>
      <Source id={id} data={data} layers={layers.filter(({ type }) => type !== 'symbol')} />
      <Source
        id={`${id}-labels`}
        data={{ ...data, features: points }}
        layers={layers.filter(({ type }) => type === 'symbol')}
      />
    </>
  );
});

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { url, isMissing, onLoad, onFailure } = useBaseStyle();
  // Each style gets a new map: on Android a change of style drops or shuffles the overlays' layers.
  return (
    <>
      {url && <StyledMap key={url} {...props} url={url} onLoad={onLoad} onFailure={onFailure} />}
      {isMissing && <StyledMap {...props} />}
    </>
  );
}

interface StyledMapProps extends MapCanvasProps {
  /** Without it the ground is blank. */
  url?: string;
  onLoad?: () => void;
  onFailure?: () => void;
}

function StyledMap({
  url,
  onLoad,
  onFailure,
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
    const features = await tappedFeatures(
      overlays,
      lngLat,
      layers => map.current?.queryRenderedFeatures(touchBox(...point), { layers }) ?? [],
    );
    onPress?.(toPoint(lngLat), features);
  }

  return (
    <Map
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      mapStyle={url ?? BLANK_STYLE}
      // Only a texture follows a card's round corners and its scrolling, or lies over another map.
      androidView={interactive && url ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      onPress={event => onPress && press(event.nativeEvent)}
      onRegionWillChange={event => event.nativeEvent.userInteraction && onGesture?.()}
      // Android leaves the bounds out when it cannot work them out.
      onRegionDidChange={({ nativeEvent: view }) => view.bounds && onSettle?.(view)}
      onDidFinishLoadingStyle={() => {
        setReady(true);
        onLoad?.();
      }}
      onDidFailLoadingMap={onFailure}>
      <Camera ref={lens} initialViewState={firstCamera} />
      {overlays.map(overlay => (
        <OverlaySources key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}
