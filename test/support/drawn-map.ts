import type { Phone } from './phone.ts';

/** The MapLibre map in front, found among React's state, since the app offers no hook for tests. */
export async function mapInFront({ page }: Phone) {
  const element = await page
    .locator('.maplibregl-map:visible:not([aria-hidden="true"] *)')
    .elementHandle();
  return page.waitForFunction(container => {
    const { return: canvas } =
      container[Object.keys(container).find(key => key.startsWith('__reactFiber'))];
    for (const fiber of [canvas, canvas.alternate]) {
      for (let hook = fiber?.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.queryRenderedFeatures) {
          return hook.memoizedState;
        }
      }
    }
  }, element);
}

/** A map that is given its ground draws all anew, and meanwhile a tap on a pin or a way finds none. */
export async function untilGroundDrawn(phone: Phone) {
  await phone.page.waitForFunction(map => map.getLayer('base-water'), await mapInFront(phone));
}

/** Moves the map, and gives a function that lists what it has drawn so far. */
export async function lookAt(phone: Phone, center: [lon: number, lat: number], zoom: number) {
  const map = await mapInFront(phone);
  await phone.page.waitForFunction(map => map.getLayer('route-road') && !map.isMoving(), map);
  await map.evaluate((map, view) => void map.jumpTo(view), { center, zoom });
  return () =>
    map.evaluate(map =>
      map.queryRenderedFeatures().map(({ layer, sourceLayer, properties, geometry }) => ({
        ...properties,
        layer: sourceLayer ?? layer.id,
        at: geometry.type === 'Point' ? map.project(geometry.coordinates) : null,
      })),
    );
}
