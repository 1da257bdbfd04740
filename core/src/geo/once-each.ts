/** Works `make` out once for each object, such as a line, and keeps that while the object lives. */
export function onceEach<Key extends object, Value extends object>(
  make: (key: Key) => Value,
): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return key => known.get(key) ?? known.set(key, make(key)).get(key)!;
}
