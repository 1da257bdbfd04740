type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};

/** Keeps a feature's two languages side by side, and has the compiler match their keys. */
export function defineStrings<Strings>(strings: {
  en: Strings;
  pt: NoInfer<Translation<Strings>>;
}): typeof strings {
  return strings;
}
