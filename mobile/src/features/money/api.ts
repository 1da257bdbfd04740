import { fxAnswerSchema, type FxAnswer } from '@sulear/core/contract';
import { HOME_CURRENCY } from '@sulear/core/money';
import { request } from '../../data/api/client';

export function fetchRates(signal: AbortSignal): Promise<FxAnswer> {
  return request(fxAnswerSchema, { url: '/fx', params: { base: HOME_CURRENCY }, signal });
}
