const MIN_VISIT_KM = 3;

/**
 * The country that each part of a leg counts towards. A road along a border strays over the line
 * again and again, so a brief dip stays with the country before it, unless the leg's last stop is
 * there. The server asks with the pins' countries, and the phone again with the corrected ones.
 */
export function visitedCountries<Start extends string | null>(
  parts: readonly { countryCode: string | null; km: number }[],
  from: Start,
  to: string | null,
): (string | Start)[] {
  const countries: (string | Start)[] = [];
  let current: string | Start = from;
  let visitKm = 0;
  parts.forEach(({ countryCode, km }, index) => {
    const next = parts[index + 1];
    visitKm += km;
    if (next?.countryCode === countryCode) {
      return;
    }
    if (visitKm >= MIN_VISIT_KM || (!next && countryCode === to)) {
      current = countryCode ?? current;
    }
    while (countries.length <= index) {
      countries.push(current);
    }
    visitKm = 0;
  });
  return countries;
}
