import { defineStrings } from '../../i18n/define-strings';

export const companions = defineStrings({
  en: {
    title: 'Companions',
    alone:
      'Travelling with someone? Invite them, and each of you can edit this trip on your own phone, even with no signal.',
    together: 'Everyone here can edit the whole trip. Only the owner invites, removes and deletes.',
    people_one: '{{count}} person',
    people_other: '{{count}} people',
    roles: { owner: 'Owner', companion: 'Companion' },
    you: 'You',
    rename: 'Change my name',
    myName: 'Your name',
    myNameHint: 'A first name will do. It also signs what you post in the Community.',
    invite: 'Invite someone',
    splitHelp: 'Also with people who have no account',
    inviteTitle: 'Invite',
    email: 'Their e-mail',
    emailHint: 'They need no account yet, only to sign in with this address within {{days}} days.',
    inviteHelp:
      'The invitation shows the trip’s name and yours, “{{name}}”. Once they accept, they see and edit everything in it, expenses included.',
    inviteHelpUnnamed:
      'The invitation shows the trip’s name and yours. Once they accept, they see and edit everything in it, expenses included.',
    send: 'Send invitation',
    sent: '{{email}} is invited.',
    invited: 'Invited',
    until: 'Open until {{date}}',
    needsSignal: 'Invitations need a signal. Everything else in the trip works without one.',
    withdraw: 'Withdraw',
    withdrawNamed: 'Withdraw: {{email}}',
    withdrawn: 'The invitation for {{email}} was withdrawn.',
    notOpen: 'That invitation is no longer open.',
    from: 'Invitation from {{name}}',
    acceptHelp:
      'Those on it will see your name, “{{name}}”, but not your e-mail, position or other trips.',
    acceptHelpUnnamed:
      'Those on it will see your name, but not your e-mail, position or other trips.',
    joinTitle: 'Join the trip',
    acceptInvitation: 'Accept invitation',
    accept: 'Accept',
    acceptNamed: 'Accept: {{name}}',
    joined: 'You joined “{{name}}”.',
    decline: 'Decline',
    declineNamed: 'Decline: {{name}}',
    declineTitle: 'Decline “{{name}}”?',
    declineMessage:
      'Whoever invited you is not told. To join later, you will need a new invitation.',
    remove: 'Remove',
    removeNamed: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'What they added stays in the trip. They can keep a private copy, and see no more changes.',
    leave: 'Leave trip',
    leaveTitle: 'Leave “{{name}}”?',
    leaveMessage:
      'What you added stays with the others, and you can keep a private copy. To return, you will need a new invitation.',
    former: 'No longer shared',
    keepFirst:
      'This trip is no longer shared with you. Keep the copy, and you can invite people to that.',
  },
  pt: {
    title: 'Companheiros',
    alone:
      'Vai com mais alguém? Convide, e cada um edita esta viagem no próprio celular, até sem sinal.',
    together: 'Todos aqui editam a viagem inteira. Só quem organiza convida, remove e exclui.',
    people_one: '{{count}} pessoa',
    people_other: '{{count}} pessoas',
    roles: { owner: 'Organiza', companion: 'Participa' },
    you: 'Você',
    rename: 'Mudar meu nome',
    myName: 'Seu nome',
    myNameHint: 'Basta o primeiro nome. Ele também assina o que você publica na Comunidade.',
    invite: 'Convidar alguém',
    splitHelp: 'Também com quem não tem conta',
    inviteTitle: 'Convidar',
    email: 'E-mail da pessoa',
    emailHint: 'Ela não precisa ter conta. Basta entrar com este endereço em até {{days}} dias.',
    inviteHelp:
      'O convite mostra o nome da viagem e o seu, “{{name}}”. Ao aceitar, a pessoa vê e edita tudo nela, inclusive os gastos.',
    inviteHelpUnnamed:
      'O convite mostra o nome da viagem e o seu. Ao aceitar, a pessoa vê e edita tudo nela, inclusive os gastos.',
    send: 'Enviar convite',
    sent: 'Convite feito para {{email}}.',
    invited: 'Convites',
    until: 'Vale até {{date}}',
    needsSignal: 'Convites precisam de sinal. O resto da viagem funciona sem ele.',
    withdraw: 'Retirar',
    withdrawNamed: 'Retirar: {{email}}',
    withdrawn: 'O convite para {{email}} foi retirado.',
    notOpen: 'Esse convite não está mais em aberto.',
    from: 'Convite de {{name}}',
    acceptHelp:
      'Quem está nela verá seu nome, “{{name}}”, mas não seu e-mail, sua posição nem outras viagens.',
    acceptHelpUnnamed:
      'Quem está nela verá seu nome, mas não seu e-mail, sua posição nem outras viagens.',
    joinTitle: 'Entrar na viagem',
    acceptInvitation: 'Aceitar convite',
    accept: 'Aceitar',
    acceptNamed: 'Aceitar: {{name}}',
    joined: 'Você entrou em “{{name}}”.',
    decline: 'Recusar',
    declineNamed: 'Recusar: {{name}}',
    declineTitle: 'Recusar “{{name}}”?',
    declineMessage:
      'Quem convidou não fica sabendo. Para entrar depois, você vai precisar de outro convite.',
    remove: 'Remover',
    removeNamed: 'Remover {{name}}',
    removeTitle: 'Remover {{name}}?',
    removeMessage:
      'O que a pessoa adicionou fica na viagem. Ela pode guardar uma cópia particular, e não vê mais as alterações.',
    leave: 'Sair da viagem',
    leaveTitle: 'Sair de “{{name}}”?',
    leaveMessage:
      'O que você adicionou fica com os outros, e você pode guardar uma cópia particular. Para voltar, vai precisar de outro convite.',
    former: 'Não é mais compartilhada',
    keepFirst:
      'Esta viagem não é mais compartilhada com você. Guarde a cópia para poder convidar alguém para ela.',
  },
});
