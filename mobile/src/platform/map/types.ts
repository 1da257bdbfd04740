import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Bbox } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { Feature, FeatureCollection } from 'geojson';

type Sourceless<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;
export type OverlayLayer = Sourceless<
  CircleLayerSpecification | LineLayerSpecification | SymbolLayerSpecification
>;

/** Style data that both MapLibre libraries draw over the base map. Only `data` may change. */
export interface Overlay {
  id: string;
  data: FeatureCollection;
  /** Symbol layers come last, and label only points. */
  layers: OverlayLayer[];
}

export interface MapCamera {
  bounds: Bbox;
  padding: { top: number; right: number; bottom: number; left: number };
}

/** What the map shows once it has come to rest. */
export interface MapView {
  zoom: number;
  bounds: Bbox;
}

export interface MapCanvasProps {
  label: string;
  /** From the bottom up. */
  overlays: Overlay[];
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  interactive: boolean;
  /** With the overlays' features under the finger, topmost and then nearest first. */
  onPress?: (point: Point, features: Feature[]) => void;
  /** The traveller has begun to pan or zoom. */
  onGesture?: () => void;
  onSettle?: (view: MapView) => void;
}
