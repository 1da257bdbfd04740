/** A fault of the map data, with a message that tells the operator what to do. */
export class MapDataError extends Error {}
