import { defineStrings } from '../../i18n/define-strings';

export const home = defineStrings({
  en: {
    firstTrip: 'Create your first trip',
    firstTripHelp: 'Add stops to see real distances, days and costs, country by country.',
    dayOf: 'Day {{day}} of {{of}}',
    leavesIn_one: 'Leaves tomorrow',
    leavesIn_other: 'Leaves in {{count}} days',
    nextStop: 'Next stop',
    arrived: 'Arrived',
    arrivedAt: '{{name}} reached',
    addStops: 'Add stops to see the route',
    vehicle: 'Vehicle {{percent}}%',
  },
  pt: {
    firstTrip: 'Crie sua primeira viagem',
    firstTripHelp: 'Adicione paradas e veja distâncias reais, dias e custos, país por país.',
    dayOf: 'Dia {{day}} de {{of}}',
    leavesIn_one: 'Parte amanhã',
    leavesIn_other: 'Parte em {{count}} dias',
    nextStop: 'Próxima parada',
    arrived: 'Cheguei',
    arrivedAt: 'Parada visitada: {{name}}',
    addStops: 'Adicione paradas para ver a rota',
    vehicle: 'Veículo {{percent}}%',
  },
});
