export { attachRates } from './job';
export { publishedRate, useRates } from './store';
export { LitreMoneyFields } from './screens/LitreMoneyFields';
export { LitrePriceField } from './screens/LitrePriceField';
export { MoneyFields } from './screens/MoneyFields';
export { RateField } from './screens/RateField';
export {
  blankMoney,
  moneyText,
  PUMP_DECIMALS,
  typedMoney,
  typedReais,
} from './screens/typed-money';
export { useLitreDoubt } from './screens/use-litre-doubt';
export { useTypedMoney } from './screens/use-typed-money';
export { ValueInReais } from './screens/ValueInReais';
