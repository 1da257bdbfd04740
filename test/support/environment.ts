/** Unsets the addresses and maps in the developer's shell, so that no test reaches a real service. */
export const WITHOUT_OWN_SETTINGS = Object.fromEntries(
  Object.keys(process.env)
    .filter(name => /_URL$|^(MAP|OSM|AI)_/.test(name))
    .map(name => [name, undefined]),
);
