import { defineStrings } from '../../i18n/define-strings';

export const routeFiles = defineStrings({
  en: {
    import: 'Import',
    reading: 'Reading {{name}}',
    another: 'Choose another file',
    waypoints_one: 'The file’s waypoint is kept.',
    waypoints_other: 'All {{count}} waypoints are kept.',
    thinned: {
      route: 'The route’s {{points}} points were thinned to {{kept}}.',
      track: 'The track’s {{points}} points were thinned to {{kept}}.',
    },
    whole: {
      route: 'Every point of the route is kept.',
      track: 'Every point of the track is kept.',
    },
    skipped_one: '{{count}} point had no usable coordinates.',
    skipped_other: '{{count}} points had no usable coordinates.',
    lodgings_one: '{{count}} lodging entry comes along.',
    lodgings_other: '{{count}} lodging entries come along.',
    trackDiffers:
      'The imported track is {{track}}, but by mapped roads these stops are {{routed}}. Add drive-through stops where the two part.',
    dismiss: 'Got it',
    export: 'Export as GPX',
  },
  pt: {
    import: 'Importar',
    reading: 'Lendo {{name}}',
    another: 'Escolher outro arquivo',
    waypoints_one: 'O waypoint do arquivo foi mantido.',
    waypoints_other: 'Todos os {{count}} waypoints foram mantidos.',
    thinned: {
      route: 'Os {{points}} pontos da rota viraram {{kept}}.',
      track: 'Os {{points}} pontos da trilha viraram {{kept}}.',
    },
    whole: {
      route: 'Todos os pontos da rota foram mantidos.',
      track: 'Todos os pontos da trilha foram mantidos.',
    },
    skipped_one: '{{count}} ponto não tinha coordenadas válidas.',
    skipped_other: '{{count}} pontos não tinham coordenadas válidas.',
    lodgings_one: '{{count}} pernoite vem junto.',
    lodgings_other: '{{count}} pernoites vêm junto.',
    trackDiffers:
      'A trilha importada tem {{track}}, mas pelas estradas do mapa estas paradas dão {{routed}}. Adicione paradas de passagem onde as duas se separam.',
    dismiss: 'Entendi',
    export: 'Exportar como GPX',
  },
});
