export type { AllowanceLine, OwnAverage } from './allowance.ts';
export * from './budget.ts';
export * from './country-prices.ts';
export * from './estimate.ts';
export * from './expenses.ts';
export * from './forecast.ts';
export * from './fuel-across.ts';
export { fuelRate, type FuelLine } from './fuel.ts';
export { likelyPayment } from './likely-payment.ts';
export {
  lodgingCostBRL,
  nightPriceIn,
  PRICED_STYLES,
  type EntryLine,
  type GuessLine,
  type LodgingLine,
} from './lodging.ts';
export * from './payables.ts';
export * from './planned-costs.ts';
export * from './real-consumption.ts';
export * from './real-prices.ts';
export * from './reference-prices.ts';
export * from './refuelling.ts';
export type { TollLine } from './tolls.ts';
