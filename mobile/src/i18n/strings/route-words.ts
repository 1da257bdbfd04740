import { defineStrings } from '../define-strings';

export const routeWords = defineStrings({
  en: {
    atLeast: 'at least {{figure}}',
    approx: 'approx. {{km}}',
    day: 'Day {{day}}',
    wait: '{{time}} wait',
    gravel: '{{km}} gravel',
    unnamed: 'Stop {{number}}',
    unknownCountry: 'Country unknown',
    fitRoute: 'Show the whole route',
    looks: { gravel: 'Gravel', ferry: 'Ferry', approximate: 'Approx.' },
    navigate: 'Navigate',
    noMapApp: 'This phone has no map app to open.',
  },
  pt: {
    atLeast: 'pelo menos {{figure}}',
    approx: 'aprox. {{km}}',
    day: 'Dia {{day}}',
    wait: '{{time}} de espera',
    gravel: '{{km}} de terra',
    unnamed: 'Parada {{number}}',
    unknownCountry: 'País desconhecido',
    fitRoute: 'Mostrar a rota inteira',
    looks: { gravel: 'Terra', ferry: 'Balsa', approximate: 'Aprox.' },
    navigate: 'Navegar',
    noMapApp: 'Este celular não tem um app de mapas para abrir.',
  },
});
