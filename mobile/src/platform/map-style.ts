import { create } from 'zustand';
import { colors, size } from '../theme';
import { config } from './config';

/**
 * MapLibre never fetches again a tile that a pack has, and one that it is told is old stops drawing
 * with no signal. So each build's tiles are saved under addresses of their own.
 */
export function styleUrl(tileBuild?: string | null): string {
  return `${config.apiUrl}/map/style.json${tileBuild ? `?build=${tileBuild}` : ''}`;
}

/** The style that every map draws, which is the one that the saved maps have. */
export const useStyleUrl = create<string>(() => styleUrl());

/** For when the style can be neither fetched nor found saved, so that the route still draws. */
export const BLANK_STYLE = {
  version: 8 as const,
  sources: {},
  layers: [
    { id: 'land', type: 'background' as const, paint: { 'background-color': colors.mapLand } },
  ],
};

export const CAMERA_MS = 500;

/** The square that a fingertip covers. */
export function touchBox(x: number, y: number): [[number, number], [number, number]] {
  const reach = size.target / 4;
  return [
    [x - reach, y - reach],
    [x + reach, y + reach],
  ];
}
