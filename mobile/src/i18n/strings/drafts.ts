import { defineStrings } from '../define-strings';

export const drafts = defineStrings({
  en: {
    title: 'Plan with AI',
    prompt: 'Describe your dream trip',
    example: '10 days in Patagonia by 4x4, with glaciers and lakes',
    days: 'Days',
    country: 'Start country',
    suggest: 'Suggest an itinerary',
    left: {
      total_zero: 'No free drafts left',
      total_one: '{{count}} free draft left',
      total_other: '{{count}} free drafts left',
      day_zero: 'No drafts left today',
      day_one: '{{count}} draft left today',
      day_other: '{{count}} drafts left today',
    },
    last: 'Last suggestion',
    suggestion: 'Suggestion',
    planners: {
      model: 'Suggested by an AI model. Places and roads come from the map.',
      builtin: 'Suggested by Sulear’s built-in planner, with no AI model.',
    },
    notes: {
      notFound: 'Not found, so left out: {{names}}.',
      noRoad: 'No road on the map reaches: {{names}}.',
      noTime: 'Left out to fit your days: {{names}}.',
      notThere: 'Nothing in this region for: {{names}}.',
      nothingRecognised:
        'No place or interest was recognised, so these are the country’s highlights.',
      startsElsewhere:
        'Your start country is too far for these days. It starts here instead: {{country}}.',
      otherDaysInPrompt: 'You wrote {{days}}, but it follows the Days field.',
      spareDays: 'Time to spare: {{days}}.',
    },
    roadNight: 'Night {{day}} on the road',
    editStop: 'Edit stop',
    remove: 'Remove {{name}}',
    removed: '{{name}} removed.',
    place: 'Place',
    nights: 'Nights',
  },
  pt: {
    title: 'Planejar com IA',
    prompt: 'Descreva a viagem dos seus sonhos',
    example: '15 dias de moto pelo Atacama e Salar de Uyuni',
    days: 'Dias',
    country: 'País de partida',
    suggest: 'Sugerir roteiro',
    left: {
      total_zero: 'Suas sugestões grátis acabaram',
      total_one: 'Resta {{count}} sugestão grátis',
      total_other: 'Restam {{count}} sugestões grátis',
      day_zero: 'As sugestões de hoje acabaram',
      day_one: 'Resta {{count}} sugestão hoje',
      day_other: 'Restam {{count}} sugestões hoje',
    },
    last: 'Última sugestão',
    suggestion: 'Sugestão',
    planners: {
      model: 'Sugerido por um modelo de IA. Lugares e estradas vêm do mapa.',
      builtin: 'Sugerido pelo planejador do próprio Sulear, sem modelo de IA.',
    },
    notes: {
      notFound: 'Não encontramos, e ficou de fora: {{names}}.',
      noRoad: 'Nenhuma estrada do mapa chega a: {{names}}.',
      noTime: 'Ficou de fora para caber nos seus dias: {{names}}.',
      notThere: 'Nada nesta região para: {{names}}.',
      nothingRecognised:
        'Nenhum lugar ou interesse foi reconhecido, então estes são os destaques do país.',
      startsElsewhere:
        'O país de partida fica longe demais para esses dias. O roteiro começa aqui: {{country}}.',
      otherDaysInPrompt: 'Você escreveu {{days}}, mas o roteiro segue o campo Dias.',
      spareDays: 'Tempo de sobra: {{days}}.',
    },
    roadNight: 'Noite {{day}} na estrada',
    editStop: 'Editar parada',
    remove: 'Remover {{name}}',
    removed: '{{name}} saiu do roteiro.',
    place: 'Lugar',
    nights: 'Noites',
  },
});
