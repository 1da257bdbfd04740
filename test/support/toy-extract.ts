import { encodeOsmPbf } from '../../dev/sample-roads/osm-pbf.ts';

/** A point so many km east and north of a spot in the pampa. */
export const toyPoint = (east: number, north: number) => ({
  lat: -36 + north / 111.2,
  lon: -63 + east / 90,
});

/** An extract of ways, each `[tags, ...points]`. A point is `[east, north, tags?]`. */
export function toyExtract(ways, places = []) {
  const nodes = new Map();
  function nodeId([east, north, tags]) {
    const key = `${east},${north}`;
    const { lon, lat } = toyPoint(east, north);
    nodes.set(key, nodes.get(key) ?? { id: nodes.size + 1, position: [lon, lat], tags });
    return nodes.get(key).id;
  }
  places.forEach(nodeId);
  const osmWays = ways.map(([tags, ...points], index) => ({
    id: index + 1,
    nodeIds: points.map(nodeId),
    tags,
  }));
  return encodeOsmPbf([...nodes.values()], osmWays);
}
