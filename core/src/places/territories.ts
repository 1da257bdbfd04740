/** What people call the countries of South America in Portuguese, Spanish and English, folded. */
export const COUNTRY_NAMES: Record<string, string[]> = {
  AR: ['argentina'],
  BO: ['bolivia'],
  BR: ['brasil', 'brazil'],
  CL: ['chile'],
  CO: ['colombia'],
  EC: ['equador', 'ecuador'],
  GF: ['guiana francesa', 'guayana francesa', 'french guiana'],
  GY: ['guiana', 'guyana'],
  PE: ['peru'],
  PY: ['paraguai', 'paraguay'],
  SR: ['suriname', 'surinam'],
  UY: ['uruguai', 'uruguay'],
  VE: ['venezuela'],
};
