/// <reference types="vite/client" />
import {
  Map,
  prewarm,
  setWorkerUrl,
  type GeoJSONSource,
  type LayerSpecification,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { loadStyle, savedFirst } from '../map-packs/saved-first.web';
import { BLANK_STYLE, CAMERA_MS, touchBox } from '../map-style';
import { tappedFeatures } from './tapped-features';
import type { MapCanvasProps, Overlay } from './types';
import { useBaseStyle } from './use-base-style';
import 'maplibre-gl/dist/maplibre-gl.css';

setWorkerUrl(workerUrl);
// A worker that had to be fetched for the first map would fail in airplane mode.
prewarm();

// MapLibre stills its camera for those who ask for less motion, but goes on fading its labels.
const FADES = matchMedia('(prefers-reduced-motion: reduce)').matches ? { fadeDuration: 0 } : {};

/** A source whose layers are all hidden cuts no tiles. */
function visibilityOf({ data }: Overlay): 'visible' | 'none' {
  return data.features.length > 0 ? 'visible' : 'none';
}

// Each layer that is added to a loaded style has that whole style copied and checked again.
function withOverlays(style: StyleSpecification, overlays: Overlay[]): StyleSpecification {
  const sources = overlays.map(({ id, data }) => [id, { type: 'geojson', data }]);
  const layers = overlays.flatMap(overlay =>
    overlay.layers.map(layer => ({
      ...layer,
      source: overlay.id,
      layout: { ...layer.layout, visibility: visibilityOf(overlay) },
    })),
  );
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(sources) },
    layers: [...style.layers, ...(layers as LayerSpecification[])],
  };
}

/** Most of a style is for streets, and each layer takes time to compile. */
function downTo(zoom: number, style: StyleSpecification): StyleSpecification {
  return { ...style, layers: style.layers.filter(({ minzoom = 0 }) => minzoom <= zoom) };
}

function redraw(map: Map, overlay: Overlay, before: Overlay): void {
  if (overlay.data !== before.data) {
    void map.getSource<GeoJSONSource>(overlay.id)!.setData(overlay.data);
  }
  if (visibilityOf(overlay) !== visibilityOf(before)) {
    overlay.layers.forEach(({ id }) =>
      map.setLayoutProperty(id, 'visibility', visibilityOf(overlay)),
    );
  }
}

/** In a browser a covered screen has no size. Its map stays as it was, as on a phone. */
function followSize(map: Map): ResizeObserver {
  const [box, canvas] = [map.getContainer(), map.getCanvas()];
  const observer = new ResizeObserver(() => {
    if (box.clientWidth !== canvas.clientWidth || box.clientHeight !== canvas.clientHeight) {
      map.resize().triggerRepaint();
    }
  });
  observer.observe(box);
  return observer;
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
  const { url, isMissing, onLoad, onFailure } = useBaseStyle();
  const [loaded, setLoaded] = useState<StyleSpecification>();
  const style = isMissing ? BLANK_STYLE : loaded;
  // A still map gets no nearer than its camera has been.
  const [deepest, setDeepest] = useState(interactive ? Infinity : 0);

  const drawn = useRef(overlays);
  const setStyle = useEffectEvent((target: Map, base: StyleSpecification) => {
    styleReady.current = false;
    drawn.current = overlays;
    target.setStyle(withOverlays(base, overlays), { diff: false });
  });
  const drawAll = useEffectEvent((target: Map) => {
    if (styleReady.current) {
      overlays.forEach((overlay, index) => redraw(target, overlay, drawn.current[index]!));
      drawn.current = overlays;
    }
  });
  const reportView = useEffectEvent((target: Map) => {
    const [southWest, northEast] = target.getBounds().toArray();
    setDeepest(Math.max(deepest, Math.floor(target.getZoom())));
    onSettle?.({ zoom: target.getZoom(), bounds: [...southWest, ...northEast] });
  });
  const reportGesture = useEffectEvent(() => onGesture?.());
  const press = useEffectEvent(async (target: Map, x: number, y: number) => {
    const { lat, lng } = target.unproject([x, y]).wrap();
    // Reversed, so that the preview leans on no order that a phone lacks.
    const features = await tappedFeatures(overlays, [lng, lat], layers =>
      styleReady.current ? target.queryRenderedFeatures(touchBox(x, y), { layers }).reverse() : [],
    );
    onPress?.({ lat, lon: lng }, features);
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
      validateStyle: false,
      trackResize: false,
      dragRotate: false,
      touchPitch: false,
      ...FADES,
    });
    created.touchZoomRotate.disableRotation();
    created.on('style.load', () => {
      styleReady.current = true;
      drawAll(created);
    });
    // With no listener, it logs each tile out of reach, which is ordinary with no signal.
    created.on('error', () => {});
    created.on('click', ({ point }) => press(created, point.x, point.y));
    created.on('movestart', ({ originalEvent }) => originalEvent && reportGesture());
    created.on('wheel', () => reportGesture());
    created.on('moveend', () => reportView(created));
    fit(created, 0);
    setMap(created);
    const sizes = followSize(created);
    return () => {
      sizes.disconnect();
      created.remove();
    };
  }, [interactive]);

  useEffect(() => {
    const wanted = new AbortController();
    if (url) {
      loadStyle(url, wanted.signal).then(
        found => {
          setLoaded(found);
          onLoad();
        },
        () => wanted.signal.aborted || onFailure(),
      );
    }
    return () => wanted.abort();
  }, [url, onLoad, onFailure]);

  const overlayIds = overlays.map(({ id }) => id).join();
  useEffect(
    () => map && style && setStyle(map, downTo(deepest, style)),
    [map, style, deepest, overlayIds],
  );
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(() => void (map && drawAll(map)), [map, overlays]);
  useEffect(() => map && fit(map, CAMERA_MS), [map, camera]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
