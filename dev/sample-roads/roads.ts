import type { Line } from '@sulear/core/geo';
import type { Link } from './chart.ts';
import { meander } from './meander.ts';

export interface Road extends Link {
  line: Line;
}

export function drawRoad(link: Link): Road {
  return { ...link, line: meander(link.from.position, link.to.position, link.km) };
}
