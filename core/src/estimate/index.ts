export * from './budget.ts';
export * from './estimate.ts';
export * from './expenses.ts';
export type { FuelLine } from './fuel.ts';
export {
  lodgingCostBRL,
  nightPriceIn,
  STARTING_NIGHT_PRICES,
  tripLodgingStyle,
  type EntryLine,
  type GuessLine,
  type LodgingLine,
  type NightPrice,
} from './lodging.ts';
export * from './reference-prices.ts';
