import { COUNTRY_NAMES, foldName } from '@sulear/core/places';
import { useMemo } from 'react';
import { countryCodes } from '../../../i18n/countries';
import { useFormat } from '../../../i18n/format';
import type { Option } from '../../../platform/OptionPicker';

const SOUTH_AMERICA = Object.keys(COUNTRY_NAMES);
const ELSEWHERE = countryCodes().filter(code => !SOUTH_AMERICA.includes(code));

/** Every country by name, those of South America first. */
export function useCountryOptions(): Option[] {
  const format = useFormat();
  return useMemo(
    () =>
      [SOUTH_AMERICA, ELSEWHERE].flatMap(codes =>
        codes
          .map(value => ({ value, folded: foldName(format.country(value)) }))
          .sort((a, b) => (a.folded < b.folded ? -1 : 1))
          .map(({ value }) => ({ value, label: format.country(value) })),
      ),
    [format],
  );
}
