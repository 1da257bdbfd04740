// The API's second process, which does all of its heavy work. It has no database, and imports
// nothing from Nest, which would only slow its start.
import { BuiltinPlanner } from './ai/builtin/builtin-planner.ts';
import { Drafter } from './ai/drafter.ts';
import { ChatClient } from './ai/model/chat-client.ts';
import { ModelPlanner } from './ai/model/model-planner.ts';
import { worldOutlines } from './countries/index.ts';
import type { Jobs, WorkerSetup } from './fair/jobs.ts';
import { serveJobs } from './fair/serve-jobs.ts';
import { Turns } from './fair/turns.ts';
import { CellFile } from './map-data/cell-file.ts';
import { MapSizeService } from './map/map-size.service.ts';
import { TileRepository } from './map/tile.repository.ts';
import { matchPlaces } from './places/match-places.ts';
import { PlacesService } from './places/places.service.ts';
import { openLegSources } from './routes/leg/leg-sources.ts';
import { LegsService } from './routes/legs.service.ts';

await serveJobs(async ({ settings, mapData }: WorkerSetup): Promise<Jobs> => {
  const { AI_URL, VALHALLA_URL } = settings;
  const sources = await openLegSources(mapData, VALHALLA_URL);
  const places = new PlacesService(sources.places);
  const sizes = new MapSizeService(
    new TileRepository(mapData.tilesFile),
    sources.terrain,
    places,
    new CellFile(mapData.cellsFile),
  );
  const legs = new LegsService(sources);
  const planner = AI_URL
    ? new ModelPlanner(new ChatClient(AI_URL, settings), places)
    : new BuiltinPlanner(sources.places);
  const drafter = new Drafter(planner, places, legs);

  // These share one thread, so more at once would only hold more memory. A draft mostly waits.
  const drafting = new Turns({ atOnce: 8, atOnceEach: 1 });
  const matching = new Turns({ atOnce: 4, atOnceEach: 1 });
  const surveying = new Turns({ atOnce: 2, atOnceEach: 1 });

  return {
    legs: (request, caller) => legs.legsAsJson(request, caller),
    ways: (request, caller) => legs.waysAsJson(request, caller),
    shorter: (request, caller) => legs.shorter(request, caller),
    draft: (request, caller) => drafting.run(caller, () => drafter.draft(request, caller)),
    placesAlong: (request, caller) =>
      surveying.run(caller, async () =>
        Buffer.from(JSON.stringify(await places.along(request, caller.hangUp))),
      ),
    matchPlaces: (request, caller) =>
      matching.run(caller, () => matchPlaces(places, request, caller.hangUp)),
    mapSize: (request, caller) =>
      surveying.run(caller, () => sizes.measure(request, caller.hangUp)),
    reverse: (points, caller) => places.reverse(points, caller.hangUp),
  };
});

// The borders take most of a second to read, so the API starts without waiting for them.
worldOutlines();
