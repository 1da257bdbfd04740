export { attachRates } from './job';
export { publishedRate, useRates } from './store';
export { MoneyFields } from './screens/MoneyFields';
export { RateField } from './screens/RateField';
export { blankMoney, moneyText, PUMP_DECIMALS, typedMoney } from './screens/typed-money';
export { useTypedMoney } from './screens/use-typed-money';
export { ValueInReais } from './screens/ValueInReais';
