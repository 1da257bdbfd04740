import { defineStrings } from '../define-strings';

/** Why an action failed: the API's codes, then the phone's own. */
export const failures = defineStrings({
  en: {
    invalid_request: 'The server could not accept that. Check it and try again.',
    wrong_code: 'That code is wrong or has expired.',
    unauthorized: 'Your session has expired. Sign in again.',
    forbidden: 'This account is not allowed to do that.',
    not_found: 'This is no longer there.',
    resend_all: 'The server needs your trips again. They are being sent.',
    account_deleted: 'This account was deleted.',
    too_large: 'That is more than the server accepts.',
    ai_failed: "Couldn't build a suggestion",
    update_required: 'Update Sulear to go on.',
    rate_limited: 'Too many tries. Wait a few minutes and try again.',
    limits: {
      posts: 'You have reached the limit of posts for 24 hours. Try again tomorrow.',
      replies: 'You have reached the limit of replies for 24 hours. Try again tomorrow.',
      reports: 'You have reached the limit of reports for 24 hours. Try again tomorrow.',
      codes:
        'Too many codes were asked for this e-mail. Use the 16-digit one that we sent to it in the last 24 hours.',
    },
    ai_quota: 'You have no drafts left.',
    internal: 'Something went wrong on the server. Try again.',
    unavailable: 'The server is unavailable. Try again shortly.',
    offline: 'No connection. Try again when you have signal.',
    timeout: 'The server is taking too long. Try again.',
    gone: 'This was deleted on another phone.',
    device: "That did not work. Check the phone's free space and try again.",
  },
  pt: {
    invalid_request: 'O servidor não aceitou. Confira os dados e tente de novo.',
    wrong_code: 'O código está errado ou expirou.',
    unauthorized: 'Sua sessão expirou. Entre de novo.',
    forbidden: 'Esta conta não pode fazer isso.',
    not_found: 'Isso não existe mais.',
    resend_all: 'O servidor precisa das suas viagens de novo. Elas estão sendo enviadas.',
    account_deleted: 'Esta conta foi excluída.',
    too_large: 'Isso é mais do que o servidor aceita.',
    ai_failed: 'Não foi possível montar uma sugestão',
    update_required: 'Atualize o Sulear para continuar.',
    rate_limited: 'Muitas tentativas. Espere alguns minutos e tente de novo.',
    limits: {
      posts: 'Você chegou ao limite de publicações em 24 horas. Tente de novo amanhã.',
      replies: 'Você chegou ao limite de respostas em 24 horas. Tente de novo amanhã.',
      reports: 'Você chegou ao limite de denúncias em 24 horas. Tente de novo amanhã.',
      codes:
        'Pediram códigos demais para este e-mail. Use o de 16 dígitos que enviamos para ele nas últimas 24 horas.',
    },
    ai_quota: 'Suas sugestões acabaram.',
    internal: 'Algo deu errado no servidor. Tente de novo.',
    unavailable: 'O servidor está indisponível. Tente de novo daqui a pouco.',
    offline: 'Sem conexão. Tente de novo quando tiver sinal.',
    timeout: 'O servidor está demorando demais. Tente de novo.',
    gone: 'Isso foi excluído em outro celular.',
    device: 'Não deu certo. Confira o espaço livre no celular e tente de novo.',
  },
});
