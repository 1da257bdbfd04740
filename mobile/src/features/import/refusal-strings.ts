import { defineStrings } from '../../i18n/define-strings';

/** Why a route file was refused. The `read-route` command prints the English too. */
export const routeRefusals = defineStrings({
  en: {
    headlines: {
      noPoints: 'No route points found',
      size: 'The file is over the {{megabytes}} MB limit',
      stops: 'The file is over the limit of {{stops}} waypoints',
      lodgings: 'The file is over the limit of {{lodgings}} lodging entries',
    },
    causes: {
      tooLarge: 'It is larger than {{megabytes}} MB. Split it into several files.',
      tooLargeUnzipped: 'It unzips to more than {{megabytes}} MB. Split it into several files.',
      tooManyStops: 'A trip holds up to {{stops}} stops. Split it into several files.',
      tooManyLodgings: 'Split it into several files.',
      emptyFile: 'The file is empty.',
      notRouteFile: 'The file is not GPX, KML or KMZ.',
      unknownEncoding: 'Its text encoding is not supported. Save it as UTF-8.',
      badZip: 'The archive is damaged or incomplete. Download it again.',
      badXml: 'The XML is broken on line {{line}}.',
      cutOff: 'The file is cut off before its end. Download it again.',
      declaresEntities: 'The XML declares its own entities, which are not allowed.',
      tooDeep: 'The XML is nested too deeply.',
      badCoordinates: 'None of its points has valid coordinates.',
      onlyAddresses: 'Its places have addresses but no coordinates.',
      onlyLinks: 'It only links to another map. Export the map without a network link.',
      noPoints: 'The file has no waypoints, routes or tracks.',
    },
  },
  pt: {
    headlines: {
      noPoints: 'Nenhum ponto de rota encontrado',
      size: 'O arquivo passa do limite de {{megabytes}} MB',
      stops: 'O arquivo passa do limite de {{stops}} waypoints',
      lodgings: 'O arquivo passa do limite de {{lodgings}} pernoites',
    },
    causes: {
      tooLarge: 'Ele tem mais de {{megabytes}} MB. Divida em vários arquivos.',
      tooLargeUnzipped: 'Descompactado, ele passa de {{megabytes}} MB. Divida em vários arquivos.',
      tooManyStops: 'Uma viagem tem até {{stops}} paradas. Divida em vários arquivos.',
      tooManyLodgings: 'Divida em vários arquivos.',
      emptyFile: 'O arquivo está vazio.',
      notRouteFile: 'O arquivo não é GPX, KML nem KMZ.',
      unknownEncoding: 'A codificação do texto não é aceita. Salve como UTF-8.',
      badZip: 'O arquivo compactado está danificado ou incompleto. Baixe de novo.',
      badXml: 'O XML está quebrado na linha {{line}}.',
      cutOff: 'O arquivo foi cortado antes do fim. Baixe de novo.',
      declaresEntities: 'O XML declara entidades próprias, o que não é permitido.',
      tooDeep: 'O XML tem níveis demais.',
      badCoordinates: 'Nenhum dos pontos tem coordenadas válidas.',
      onlyAddresses: 'Os lugares têm endereço, mas não coordenadas.',
      onlyLinks: 'Ele só aponta para outro mapa. Exporte o mapa sem link de rede.',
      noPoints: 'O arquivo não tem waypoints, rotas nem trilhas.',
    },
  },
});
