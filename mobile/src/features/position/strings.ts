import { defineStrings } from '../../i18n/define-strings';

export const position = defineStrings({
  en: {
    button: 'My position',
    searching: 'Finding your position… It needs the phone’s location turned on.',
    denied: 'Location is not allowed. You can change that in the phone’s settings.',
    offRoute: 'You are away from the road ahead.',
    toStop: '{{km}} to {{name}}',
    aboutToStop: 'Approx. {{km}} to {{name}}',
    atLeastToStop: 'At least {{km}} to {{name}}',
    toFuel: 'Next mapped fuel in {{km}}',
    noFuel: 'No mapped fuel ahead',
  },
  pt: {
    button: 'Minha posição',
    searching: 'Buscando sua posição… A localização do celular precisa estar ligada.',
    denied: 'A localização não foi permitida. Dá para mudar isso nos ajustes do celular.',
    offRoute: 'Você está fora do caminho que falta.',
    toStop: '{{km}} até {{name}}',
    aboutToStop: 'Aprox. {{km}} até {{name}}',
    atLeastToStop: 'Pelo menos {{km}} até {{name}}',
    toFuel: 'Próximo posto mapeado em {{km}}',
    noFuel: 'Nenhum posto mapeado adiante',
  },
});
