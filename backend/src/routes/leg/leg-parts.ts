import type { LegPart } from '@sulear/core/contract';
import type { VehicleType } from '@sulear/core/records';
import type { CountryRun } from '../../countries/index.ts';
import { drivingMinutes } from './driving-time.ts';
import type { Road } from './road.ts';
import { roundKm } from './round-km.ts';

/** Cuts a road wherever the country changes or a ferry starts or ends, and times each part. */
export function legParts(road: Road, runs: readonly CountryRun[], vehicle: VehicleType): LegPart[] {
  const parts: LegPart[] = [];
  for (const { countryCode, ...run } of runs) {
    for (const { ferry, ...section } of road.sections) {
      const fromKm = Math.max(run.fromKm, section.fromKm);
      const toKm = Math.min(run.toKm, section.toKm);
      const km = toKm - fromKm;
      if (km <= 0) {
        continue;
      }
      const share = (section.minutes * km) / (section.toKm - section.fromKm);
      const minutes = ferry
        ? share
        : drivingMinutes(road, { fromKm, toKm, minutes: share }, vehicle);
      const last = parts.at(-1);
      if (last?.countryCode === countryCode && last.ferry === ferry) {
        last.km += km;
        last.minutes += minutes;
      } else {
        parts.push({ countryCode, km, minutes, ferry });
      }
    }
  }
  return rounded(parts);
}

/** Rounds the running totals and not the parts, so that the parts still add up to the whole. */
function rounded(parts: LegPart[]): LegPart[] {
  let km = 0;
  let minutes = 0;
  return parts.map(part => {
    const before = { km: roundKm(km), minutes: Math.round(minutes) };
    km += part.km;
    minutes += part.minutes;
    return {
      ...part,
      km: roundKm(roundKm(km) - before.km),
      minutes: Math.round(minutes) - before.minutes,
    };
  });
}
