import { constants, setPriority } from 'node:os';
import { Command, Option } from 'commander';

interface Options {
  dataDir: string;
  terrain?: string;
  tiles?: boolean;
}

export const buildMapCommand = new Command('build-map')
  .description('Turn an OpenStreetMap extract into the routing graph and the place index')
  .argument('[extract]', 'an .osm.pbf file or URL (env: OSM_EXTRACT)')
  .addOption(
    new Option('--data-dir <folder>', 'where the API reads map data')
      .env('MAP_DATA_DIR')
      .makeOptionMandatory(),
  )
  .addOption(
    new Option('--terrain <file>', 'heights for the roads that phones save').env('MAP_TERRAIN'),
  )
  .option('--tiles', "make the extract's map tiles too; needs tilemaker")
  .action(async (named: string | undefined, options: Options) => {
    // Not the argument's default, which is read before Compose's quotes are taken off.
    const extract = named ?? process.env.OSM_EXTRACT;
    if (!extract) {
      throw new Error('Name an .osm.pbf file or URL, or set OSM_EXTRACT.');
    }
    // It keeps every core busy for hours, and a running API must go on routing.
    setPriority(constants.priority.PRIORITY_LOW);
    const { buildMapData } = await import('../map-build/build-map-data.ts');
    await buildMapData({ ...options, extract, roads: 'osm', onProgress: console.log });
    console.log(
      `The map data is ready in ${options.dataDir}. The API reads it when it next starts.`,
    );
  });
