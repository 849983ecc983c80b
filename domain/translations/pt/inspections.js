export default {
  fieldNames: {
    inspectEveryDays: 'Dias entre controlos',
    signature: 'Assinatura do cliente',
  },
  fieldErrors: {
    not_drawn: 'Assine primeiro na caixa.',
    not_a_drawing:
      'Não é possível ler esta assinatura. Apague-a e assine de novo.',
    too_detailed:
      'Esta assinatura tem demasiados traços. Apague-a e assine de novo.',
    signed_and_declined: 'O cliente assina ou recusa, mas não as duas coisas.',
  },
  refusals: {
    check_signed: 'O cliente já assinou este controlo.',
  },
  inspections: {
    title: 'Frequência dos controlos',
    checks: 'Controlos',
    due: 'Por fazer {{number}}',
    search: 'Pesquisar locais',
    never: 'Nunca controlado',
    every_one: 'Todos os dias',
    every_other: 'A cada {{count}} dias',
    lastOn: 'Último a {{day}}',
    nextDue: 'Próximo a {{day}}',
    none: 'Nenhum local por controlar',
    noneHint: 'Um local aparece aqui uma semana antes do próximo controlo.',
    unscheduled: 'Defina a frequência dos controlos deste local',
    intervalHint: 'De 1 a {{max}}. Deixe vazio para não agendar nada.',
    saved: 'Frequência guardada',
  },
  signatures: {
    ask: 'Pedir a assinatura ao cliente',
    askAgain: 'Pedir nova assinatura',
    name: 'Nome de quem assina',
    signHere: 'Assine com o dedo',
    sign: 'Assinar',
    signed: 'Assinado',
    declined: 'Recusou assinar',
    editedSince: 'Alterado após a assinatura',
    signedVersion: 'Versão assinada',
  },
};
