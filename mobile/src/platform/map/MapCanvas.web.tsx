/// <reference types="vite/client" />
import {
  Map,
  prewarm,
  setWorkerUrl,
  type GeoJSONSource,
  type LayerSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { savedFirst } from '../map-packs/saved-first.web';
import { BLANK_STYLE, CAMERA_MS, touchBox, useStyleUrl } from '../map-style';
import type { MapCanvasProps, Overlay } from './types';
import { useStyleFailure } from './use-style-failure';
import 'maplibre-gl/dist/maplibre-gl.css';

setWorkerUrl(workerUrl);
// A worker that had to be fetched for the first map would fail in airplane mode.
prewarm();

// MapLibre stills its camera for those who ask for less motion, but goes on fading its labels.
const FADES = matchMedia('(prefers-reduced-motion: reduce)').matches ? { fadeDuration: 0 } : {};

const drawnData = new WeakMap<GeoJSONSource, Overlay['data']>();

function draw(map: Map, { id, data, layers }: Overlay): void {
  const source = map.getSource<GeoJSONSource>(id);
  if (!source) {
    map.addSource(id, { type: 'geojson', data });
    layers.forEach(layer => map.addLayer({ ...layer, source: id } as LayerSpecification));
  } else if (drawnData.get(source) !== data) {
    void source.setData(data);
  }
  drawnData.set(map.getSource<GeoJSONSource>(id)!, data);
}

export function MapCanvas({
  label,
  overlays,
  camera,
  interactive,
  onPress,
  onGesture,
  onSettle,
}: MapCanvasProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const styleReady = useRef(false);
  const [styleFailed, onStyleFailure] = useStyleFailure();
  const url = useStyleUrl();

  const drawAll = useEffectEvent(
    (target: Map) => styleReady.current && overlays.forEach(overlay => draw(target, overlay)),
  );
  const reportView = useEffectEvent((target: Map) => {
    const [southWest, northEast] = target.getBounds().toArray();
    onSettle?.({ zoom: target.getZoom(), bounds: [...southWest, ...northEast] });
  });
  const reportGesture = useEffectEvent(() => onGesture?.());
  const press = useEffectEvent((target: Map, x: number, y: number) => {
    const layers = overlays.flatMap(overlay => overlay.layers.map(layer => layer.id));
    const { lat, lng } = target.unproject([x, y]).wrap();
    onPress?.(
      { lat, lon: lng },
      styleReady.current ? target.queryRenderedFeatures(touchBox(x, y), { layers }) : [],
    );
  });
  const fit = useEffectEvent((target: Map, duration: number) => {
    const { top, bottom } = camera.padding;
    if (target.getContainer().clientHeight > top + bottom) {
      target.fitBounds(camera.bounds, { padding: camera.padding, duration, linear: true });
    }
  });

  useEffect(() => {
    const created = new Map({
      container: container.current!,
      interactive,
      transformRequest: savedFirst,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      ...FADES,
    });
    created.touchZoomRotate.disableRotation();
    created.on('style.load', () => {
      styleReady.current = true;
      drawAll(created);
    });
    // Once the style is in, an error is a tile out of reach, which is ordinary with no signal.
    created.on('error', () => styleReady.current || onStyleFailure());
    created.on('click', ({ point }) => press(created, point.x, point.y));
    created.on('movestart', ({ originalEvent }) => originalEvent && reportGesture());
    created.on('wheel', () => reportGesture());
    created.on('moveend', () => reportView(created));
    fit(created, 0);
    setMap(created);
    return () => created.remove();
  }, [interactive, onStyleFailure]);

  useEffect(() => {
    styleReady.current = false;
    map?.setStyle(styleFailed ? BLANK_STYLE : url, { diff: false });
  }, [map, styleFailed, url]);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(() => void (map && drawAll(map)), [map, overlays]);
  useEffect(() => map && fit(map, CAMERA_MS), [map, camera]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
