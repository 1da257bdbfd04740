import { MAP_FONTS } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MapView, Overlay, OverlayLayer } from '../../platform/map/types';
import { colors, radius, space } from '../../theme';
import { Text } from '../ui/Text';
import { cornerInSight } from './camera';
import { overlayOf, pointFeature } from './overlays';

const CREDIT = '© OpenMapTiles © OpenStreetMap';
const FONT_SIZE = 12;

const UNSEEN_COPY: OverlayLayer[] = [
  {
    id: 'credit-room',
    type: 'symbol',
    layout: {
      'text-field': CREDIT,
      'text-font': [MAP_FONTS.regular],
      'text-size': FONT_SIZE,
      'text-max-width': CREDIT.length,
      'text-anchor': 'bottom-right',
      'text-offset': [-(space.l + space.xs) / FONT_SIZE, -space.xs / FONT_SIZE],
      'text-allow-overlap': true,
    },
    paint: { 'text-opacity': 0 },
  },
];

/** An unseen copy of the credit in the map's corner, which the map's own labels keep clear of. */
export function roomForCredit(view: MapView, coveredBottom: number): Overlay {
  return overlayOf('credit-room', UNSEEN_COPY, [pointFeature(cornerInSight(view, coveredBottom))]);
}

export function MapCredit(): ReactNode {
  return (
    <Text variant="caption" color="onShellMuted" allowFontScaling={false} style={styles.credit}>
      {CREDIT}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    fontSize: FONT_SIZE,
    // Any taller, it would touch the lowest pin.
    lineHeight: 14,
    backgroundColor: colors.scrim,
  },
});
