import type { Line } from '@sulear/core/geo';
import type { Stretch } from './chart.ts';
import { meander } from './meander.ts';

export interface Road extends Stretch {
  line: Line;
}

export function drawRoad(stretch: Stretch): Road {
  return { ...stretch, line: meander(stretch.from.position, stretch.to.position, stretch.km) };
}
