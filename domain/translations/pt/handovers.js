export default {
  fieldErrors: {
    same_person: 'Escolha outra pessoa.',
    account_disabled: 'A conta desta pessoa está desativada.',
  },
  notices: {
    assignment: {
      handedOver: {
        title: 'O seu trabalho foi transferido',
        body_one: '{{count}} atribuição sai da sua agenda a partir de {{day}}.',
        body_other:
          '{{count}} atribuições saem da sua agenda a partir de {{day}}.',
      },
      takenOver: {
        title: 'Fica com o trabalho de {{person}}',
        body_one: '{{count}} atribuição é sua a partir de {{day}}.',
        body_other: '{{count}} atribuições são suas a partir de {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      handovers: 'Transferência',
      unavailabilities: 'Disponibilidade',
    },
  },
  fieldNames: {
    toUserId: 'Para',
    exceptions: 'Exceções',
  },
  errorsByField: {
    toUserId: {
      required: 'Escolha quem fica com o trabalho.',
    },
  },
  handovers: {
    title: 'Transferir',
    save_one: 'Transferir {{count}} atribuição',
    save_other: 'Transferir {{count}} atribuições',
    saved: 'Trabalho transferido',
    assignmentCount_one: '{{count}} atribuição',
    assignmentCount_other: '{{count}} atribuições',
    useCover:
      'Uma transferência é definitiva. Para férias ou baixa, use «Substituir»: as visitas contam então como ausência nos salários.',
    nobody: 'Ninguém',
    nobodyHint: 'As visitas sem agente ficam por cobrir',
    hours: '{{name}} {{before}} → {{after}}',
    toCover: '{{number}} por cobrir',
    jobsFollow_one: 'Segue também {{count}} serviço pontual em aberto.',
    jobsFollow_other: 'Seguem também {{count}} serviços pontuais em aberto.',
    jobsToYou_one:
      '{{count}} serviço pontual em aberto fica consigo, salvo se tiver outro agente.',
    jobsToYou_other:
      '{{count}} serviços pontuais em aberto ficam consigo, salvo se tiverem outro agente.',
    nothing: 'Esta pessoa não tem trabalho a partir desta data.',
    startsToday:
      'As visitas passadas não mudam. O trabalho é transferido a partir de hoje.',
    leavingDate: 'Data de saída',
    noLeavingDate: 'Sem data',
    leavingHint:
      'As visitas seguintes ficam por cobrir. A conta é desativada ao meio-dia do dia seguinte.',
    leavingPast: 'Este dia já passou, por isso a conta será desativada hoje.',
    laterCount_one: 'Falta transferir {{count}} atribuição.',
    laterCount_other: 'Falta transferir {{count}} atribuições.',
  },
  availability: {
    title: 'Indisponibilidades',
    none: 'Não há dias nem horas excluídos.',
    add: 'Adicionar dias ou horas',
    allDay: 'Todo o dia',
    privacy: 'Só esta pessoa e os seus responsáveis o veem.',
    noteExample: 'Outro emprego, aulas…',
    deleteQuestion: 'De novo disponível neste horário?',
    lastDay: 'Último dia: {{day}}',
    absentOn: 'Ausente: {{day}}',
    neverOnDay: 'Nunca disponível: {{weekday}}',
    neverInSlot: 'Nunca disponível: {{weekday}}, {{slot}}',
    warning: '{{name}}: {{reason}}.',
    otherDays_one: 'E mais {{count}} dia.',
    otherDays_other: 'E mais {{count}} dias.',
    manyOtherDays: 'E muitos outros dias.',
    perWeek: '{{hours}} por semana',
    thatWeek: '{{hours}} nessa semana',
    aboveContract:
      '{{name}} ficaria com {{planned}} por semana, para um contrato de {{contract}}.',
  },
};
