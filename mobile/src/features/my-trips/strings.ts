import { defineStrings } from '../../i18n/define-strings';

export const recentlyDeleted = defineStrings({
  en: {
    title: 'Recently deleted',
    trips_one: '{{count}} trip',
    trips_other: '{{count}} trips',
    help: 'A deleted trip stays here for {{days}} days. Then it is erased from all your phones and from the server.',
    empty: 'No deleted trips.',
    expenses_one: '{{count}} expense',
    expenses_other: '{{count}} expenses',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    unseenWork: 'Deleted on a phone that had not seen its latest changes.',
    ownersToRestore: 'Only {{name}} can restore it. Leave the trip to keep a private copy.',
    restoreNamed: 'Restore {{name}}',
    erase: 'Delete now',
    eraseNamed: 'Delete now: {{name}}',
    eraseTitle: 'Delete “{{name}}” for good?',
    eraseMessage:
      'Its stops, expenses, lodging, checklist and maps are erased on all your phones. This cannot be undone.',
    eraseConfirm: 'Delete for good',
    restoredMeanwhile: 'Not deleted: another phone has restored “{{name}}”.',
    changedMeanwhile: 'Not deleted: “{{name}}” has just got changes from another phone.',
  },
  pt: {
    title: 'Lixeira',
    trips_one: '{{count}} viagem',
    trips_other: '{{count}} viagens',
    help: 'Uma viagem excluída fica aqui por {{days}} dias. Depois é apagada de todos os seus celulares e do servidor.',
    empty: 'Nenhuma viagem excluída.',
    expenses_one: '{{count}} gasto',
    expenses_other: '{{count}} gastos',
    daysLeft_one: 'Resta {{count}} dia',
    daysLeft_other: 'Restam {{count}} dias',
    unseenWork: 'Excluída em um celular que não tinha visto as últimas alterações.',
    ownersToRestore:
      'Só {{name}} pode restaurar. Saia da viagem para guardar uma cópia particular.',
    restoreNamed: 'Restaurar {{name}}',
    erase: 'Excluir agora',
    eraseNamed: 'Excluir agora: {{name}}',
    eraseTitle: 'Excluir “{{name}}” de vez?',
    eraseMessage:
      'Paradas, gastos, pernoites, checklist e mapas são apagados em todos os seus celulares. Não dá para desfazer.',
    eraseConfirm: 'Excluir de vez',
    restoredMeanwhile: 'Nada foi excluído: outro celular restaurou “{{name}}”.',
    changedMeanwhile: 'Nada foi excluído: “{{name}}” acaba de receber alterações de outro celular.',
  },
});
