// The API's second process, which does all of its heavy work. It has no database, and imports
// nothing from Nest, which would only slow its start.
import { once } from 'es-toolkit/function/once';
import type { Jobs, WorkerSetup } from './fair/jobs.ts';
import { serveJobs } from './fair/serve-jobs.ts';
import { Turns } from './fair/turns.ts';
import { CellFile } from './map-data/cell-file.ts';
import { MapSizeService } from './map/map-size.service.ts';
import { TileRepository } from './map/tile.repository.ts';
import { PlacesService } from './places/places.service.ts';
import { openLegSources } from './routes/leg/leg-sources.ts';
import { LegsService } from './routes/legs.service.ts';

await serveJobs(async ({ settings, mapData }: WorkerSetup): Promise<Jobs> => {
  const sources = await openLegSources(mapData, settings.VALHALLA_URL);
  const places = new PlacesService(sources.places);
  const sizes = new MapSizeService(
    new TileRepository(mapData.tilesFile),
    sources.terrain,
    places,
    new CellFile(mapData.cellsFile),
  );
  const legs = new LegsService(sources);
  // Its vocabulary and its chart of driving times are slow to set up, so they wait for a draft.
  const loadDrafter = once(async () => {
    const { Drafter } = await import('./ai/drafter.ts');
    return new Drafter(settings, sources.places, places, legs);
  });

  // These share one thread, so more at once would only hold more memory. A draft mostly waits.
  const drafting = new Turns({ atOnce: 8, atOnceEach: 1 });
  const matching = new Turns({ atOnce: 4, atOnceEach: 1 });
  const surveying = new Turns({ atOnce: 2, atOnceEach: 1 });

  return {
    legs: (request, caller) => legs.legsAsJson(request, caller),
    ways: (request, caller) => legs.waysAsJson(request, caller),
    shorter: (request, caller) => legs.shorter(request, caller),
    draft: (request, caller) =>
      drafting.run(caller, async () => (await loadDrafter()).draft(request, caller)),
    placesAlong: (request, caller) =>
      surveying.run(caller, async () =>
        Buffer.from(JSON.stringify(await places.along(request, caller.hangUp))),
      ),
    matchPlaces: (request, caller) =>
      matching.run(caller, async () =>
        Buffer.from(JSON.stringify(await places.matchNames(request, caller.hangUp))),
      ),
    mapSize: (request, caller) =>
      surveying.run(caller, () => sizes.measure(request, caller.hangUp)),
    reverse: (points, caller) => places.reverse(points, caller.hangUp),
  };
});
