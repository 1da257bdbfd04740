import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each of the theme's values, made once instead of at every drawing. */
export function styleForEach<Name extends string, Value, Style extends TextStyle>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Style>;
}
