import { isChosenName } from '@sulear/core/contract';
import { expect, test } from 'vitest';
import { wordingFor } from './auth.wording.ts';

test.each(['pt', 'en'])('the app knows the name that a new account is given in %s', language => {
  const { traveller } = wordingFor(language);
  expect([`${traveller} 7852`, `${traveller} do Sul`, 'Ana'].map(isChosenName)).toEqual([
    false,
    true,
    true,
  ]);
});
