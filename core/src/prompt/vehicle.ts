import { VEHICLE_TYPES, type VehicleType } from '../records/index.ts';

const WORDS: Partial<Record<VehicleType, RegExp>> = {
  car: /\b(carro|auto|coche|car)\b/,
  motorcycle: /\b(moto|motocicleta|motorcycle|motorbike)s?\b/,
  motorhome: /\b(motor ?home|casa rodante|camper(van)?|kombi)\b/,
  '4x4': /\b(4 ?x ?4|4wd|jipe|jeep)\b/,
};

/** The vehicle that a prompt's folded words name, if they name only one. */
export function vehicleIn(text: string): VehicleType | null {
  const [only, another] = VEHICLE_TYPES.filter(type => WORDS[type]?.test(text));
  return only && !another ? only : null;
}
