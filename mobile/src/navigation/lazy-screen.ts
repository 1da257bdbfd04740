/** Metro runs a module when its export is first read, so this keeps a screen's code out of the launch. */
export function lazy<Screen>(screenOf: () => Screen): { readonly screen: Screen } {
  return {
    get screen(): Screen {
      return screenOf();
    },
  };
}
