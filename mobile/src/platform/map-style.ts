import { colors, size } from '../theme';
import { config } from './config';

export const STYLE_URL = `${config.apiUrl}/map/style.json`;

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
