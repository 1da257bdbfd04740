import { defineStrings } from '../../i18n/define-strings';

export const about = defineStrings({
  en: {
    position: {
      title: 'Your position stays on the phone',
      text: 'It draws the dot on the map and measures the road ahead. It is never stored or sent, unless you save it yourself as a stop or a lodging.',
    },
    trips: {
      title: 'Your trips are private',
      text: 'Stops and lodging, with their coordinates, are kept under your account along with expenses and checklists, so that a new phone gets them back. No other traveller sees a trip unless it is shared with them.',
    },
    sharing: {
      title: 'Companions see the trip, and your name',
      text: 'Everyone on a shared trip sees all that is in it, and can keep a copy on leaving. They never see your e-mail address, your position or your other trips. Your name and balance stay in the trip if you leave or delete your account. An invited address is kept for {{invitationDays}} days, and shown only to whoever typed it.',
    },
    deleted: {
      title: 'A deleted trip is kept for {{days}} days',
      text: 'It waits in Recently deleted, on your phones and on the server, unless you choose Delete now. For an erased trip, post, reply or account, the server keeps only a random id and the time, so that a restored backup does not bring it back.',
    },
    searches: {
      title: 'Searches are not linked to you',
      text: 'Routes, place searches and map downloads leave no record of who asked. What you tell the planner is not kept, and imported files stay on the phone.',
    },
    posts: {
      title: 'Posts are public',
      text: 'Other travellers see your display name and what you wrote, never your e-mail address or position.',
    },
    crashes: {
      title: 'Crash reports are anonymous',
      text: 'If the app fails, Sentry is told where in the code, and on which model of phone. No location, account or trip goes with it.',
    },
    account: {
      title: 'You can leave with everything',
      text: 'Your e-mail address is used only for sign-in and invitations. Export your data at any time. Deleting the account erases it from the server and from every phone that is signed in. Shared trips stay with the others, with what you added and your name beside what you paid.',
    },
    roads: {
      title: 'Roads, places and borders',
      text: '© OpenStreetMap contributors, under the Open Database License.',
    },
    tiles: { title: 'Map layers', text: '© OpenMapTiles, under CC BY 4.0.' },
    towns: { title: 'Town names', text: 'GeoNames, under CC BY 4.0.' },
    coasts: { title: 'Overview map', text: 'Natural Earth, in the public domain.' },
    terrain: {
      title: 'Heights and relief',
      text: 'Mapzen’s Terrain Tiles, with data from NASA, the USGS and NOAA, unless the server uses another source.',
    },
    rates: {
      title: 'Exchange rates and prices',
      text: 'Fawaz Ahmed’s exchange-api, unless the server names another source. Each reference price shows its own source and date.',
    },
  },
  pt: {
    position: {
      title: 'Sua posição fica no celular',
      text: 'Ela desenha o ponto no mapa e mede a estrada à frente. Nunca é guardada nem enviada, a não ser que você a salve como parada ou pernoite.',
    },
    trips: {
      title: 'Suas viagens são privadas',
      text: 'Paradas e pernoites, com as coordenadas, ficam na sua conta junto com gastos e checklists, para voltarem em um celular novo. Outro viajante só vê uma viagem se ela for compartilhada com ele.',
    },
    sharing: {
      title: 'Companheiros veem a viagem e o seu nome',
      text: 'Quem está em uma viagem compartilhada vê tudo o que há nela, e pode guardar uma cópia ao sair. Nunca vê seu e-mail, sua posição nem suas outras viagens. Seu nome e seu saldo ficam na viagem se você sair ou excluir a conta. Um endereço convidado fica guardado por {{invitationDays}} dias, e só aparece para quem o digitou.',
    },
    deleted: {
      title: 'Uma viagem excluída fica guardada por {{days}} dias',
      text: 'Ela espera na Lixeira, nos seus celulares e no servidor, a não ser que você escolha Excluir agora. De uma viagem, publicação, resposta ou conta apagada, o servidor guarda só um código aleatório e a hora, para que um backup restaurado não a traga de volta.',
    },
    searches: {
      title: 'As buscas não são ligadas a você',
      text: 'Rotas, buscas de lugares e downloads de mapas não deixam registro de quem pediu. O que você conta ao planejador não é guardado, e os arquivos importados ficam no celular.',
    },
    posts: {
      title: 'As publicações são públicas',
      text: 'Outros viajantes veem seu nome público e o que você escreveu, nunca seu e-mail nem sua posição.',
    },
    crashes: {
      title: 'Os relatórios de falha são anônimos',
      text: 'Se o app falhar, o Sentry fica sabendo em que parte do código e em qual modelo de celular. Localização, conta e viagens não vão junto.',
    },
    account: {
      title: 'Você pode sair levando tudo',
      text: 'Seu e-mail serve só para entrar e receber convites. Exporte seus dados quando quiser. Excluir a conta a apaga do servidor e de cada celular conectado a ela. Viagens compartilhadas ficam com os outros, com o que você adicionou e seu nome ao lado do que pagou.',
    },
    roads: {
      title: 'Estradas, lugares e fronteiras',
      text: '© colaboradores do OpenStreetMap, sob a Open Database License.',
    },
    tiles: { title: 'Camadas do mapa', text: '© OpenMapTiles, sob CC BY 4.0.' },
    towns: { title: 'Nomes de cidades', text: 'GeoNames, sob CC BY 4.0.' },
    coasts: { title: 'Mapa geral', text: 'Natural Earth, em domínio público.' },
    terrain: {
      title: 'Altitudes e relevo',
      text: 'Terrain Tiles, da Mapzen, com dados da NASA, do USGS e da NOAA, a menos que o servidor use outra fonte.',
    },
    rates: {
      title: 'Câmbio e preços',
      text: 'exchange-api, de Fawaz Ahmed, a menos que o servidor use outra fonte. Cada preço de referência mostra a própria fonte e a data.',
    },
  },
});
