import type { Line } from '../../geo/index.ts';

export const utf8 = (text: string) => new TextEncoder().encode(text);

export const gpx = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:x="urn:x">\n${body}\n</gpx>\n`;

export const kml = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"><Document>\n${body}\n</Document></kml>\n`;

export const point = (tag: string, [lon, lat]: number[], name = '', more = '') =>
  `<${tag} lat="${lat}" lon="${lon}"><name>${name}</name>${more}</${tag}>\n`;

export const placemark = (position: number[], name = '', more = '') =>
  `<Placemark><name>${name}</name>${more}<Point><coordinates>${position}</coordinates></Point></Placemark>\n`;

export const folder = (body: string, name = '') => `<Folder><name>${name}</name>${body}</Folder>\n`;

/** A winding road of about 3,000 km, heading south. */
export const windingRoad = (points: number): Line =>
  Array.from({ length: points }, (_, index) => {
    const share = index / (points - 1 || 1);
    const lon = -68 + Math.sin(share * 20) + 0.02 * Math.sin(share * 700);
    return [Number(lon.toFixed(6)), Number((-25 - 20 * share).toFixed(6))];
  });

const time = (second: number) => new Date(1.7e12 + second * 1000).toISOString();

export const gpxTrack = (line: Line, more = '') =>
  `<trk><name>Travessia à Patagônia</name><trkseg>\n${line
    .map(
      ([lon, lat], index) =>
        `  <trkpt lat="${lat}" lon="${lon}"><ele>812.4</ele><time>${time(index)}</time>${more}</trkpt>\n`,
    )
    .join('')}</trkseg></trk>`;

export const kmlLine = (line: Line, comma = ',') =>
  `<Placemark><LineString><coordinates>${line
    .map(position => [...position, 812].join(comma))
    .join('\n')}</coordinates></LineString></Placemark>`;

export const kmlTrack = (line: Line) =>
  `<Placemark><gx:Track>\n${line.map((_, index) => `<when>${time(index)}</when>\n`).join('')}${line
    .map(([lon, lat]) => `<gx:coord>${lon} ${lat} 812</gx:coord>\n`)
    .join('')}</gx:Track></Placemark>`;
