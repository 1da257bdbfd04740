import { expect, test } from 'vitest';
import { gpx, kml, placemark, point } from './testing/documents.ts';
import { routeOf } from './testing/read.ts';

const AT = [-72.7, -42.9];
const stopOf = async file => (await routeOf(file)).stops[0];
const photo = `<img src="data:image/jpeg;base64,${'/9j/4AAQ+SkZ'.repeat(20_000)}">`;

test.each([
  ['<![CDATA[Ducha <b>quente</b><br><br>R$&nbsp;50 &amp; café]]>', 'Ducha quente\nR$ 50 & café'],
  ['&lt;p&gt;&amp;Aacute;gua&lt;/p&gt;&lt;p&gt;Luz&lt;/p&gt;', 'Água\nLuz'],
  ['<div>Água</div><div>Luz</div>', 'Água\nLuz'],
  ['<![CDATA[<style>td{}</style><table><tr><td>Preço</td><td>50</td></tr></table>]]>', 'Preço 50'],
  ['<![CDATA[<a href="https://a.example/?b=1">Reserva</a>]]>', 'Reserva https://a.example/?b=1'],
  ['<![CDATA[<a href="https://a.example">https://a.example</a>]]>', 'https://a.example'],
  ['Camping &lt;Río&gt;\r\n\r\nkm &lt; 50', 'Camping <Río>\n\nkm < 50'],
  [`<![CDATA[Antes${photo}<br>entre${photo}<br>depois]]>`, 'Antes\nentre\ndepois'],
  ['palavra '.repeat(9000), 'palavra '.repeat(250).trim()],
  ['Chaitén', undefined],
])('description %# becomes a plain note', async (written, note) => {
  const file = kml(placemark(AT, 'Chaitén', `<description>${written}</description>`));
  expect((await stopOf(file)).note).toBe(note);
});

test('a stop keeps the description and comment of each of its points, once', async () => {
  const waypoint = point('wpt', AT, 'a', '<cmt>Balsa 8h</cmt><desc>Hostal</desc>');
  const route = `<rte>${point('rtept', AT, 'a', '<cmt>Hostal</cmt><desc>Hostal</desc>')}</rte>`;
  expect((await stopOf(gpx(waypoint + route))).note).toBe('Hostal\nBalsa 8h');
});

test.each([
  '<Data name="Nome"><displayName>x</displayName><value>Lago</value></Data><Data name="Descrição"><value>Vento</value></Data><Data name="Tipo"><value>Camping</value></Data>',
  '<mwm:name><mwm:lang code="default">Lago</mwm:lang><mwm:lang code="en">Lake</mwm:lang></mwm:name><mwm:description><mwm:lang code="default">Vento</mwm:lang></mwm:description><mwm:featureTypes><mwm:value>tourism-camp_site</mwm:value></mwm:featureTypes>',
])('a placemark’s data %# gives its name, note and kind', async data => {
  const { places } = await routeOf(kml(placemark(AT, '', `<ExtendedData>${data}</ExtendedData>`)));
  expect(places.lodgings).toMatchObject([{ name: 'Lago', notes: 'Vento', type: 'camping' }]);
});
