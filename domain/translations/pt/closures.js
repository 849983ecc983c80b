export default {
  fieldErrors: {
    holiday_exists: 'Este dia já é feriado.',
  },
  notices: {
    assignment: {
      siteClosed: {
        title: 'Local fechado',
        body_one: 'Não há visita em {{site}}: {{day}}.',
        body_other:
          '{{count}} das suas visitas não se realizam. A primeira: {{site}}, {{day}}.',
      },
      siteReopened: {
        title: 'Local reaberto',
        body_one: 'A sua visita em {{site}} foi reposta: {{day}}.',
        body_other:
          '{{count}} das suas visitas foram repostas. A primeira: {{site}}, {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      closures: 'Encerramento',
      holidays: 'Feriado',
    },
  },
  admin: {
    groups: {
      calendar: 'Calendário',
    },
    closures: {
      title: 'Encerramentos',
      summary: 'Dias em que um local está fechado',
    },
    holidays: {
      title: 'Feriados',
      summary: 'A lista e os locais que fecham',
    },
  },
  fieldNames: {
    siteIds: 'Locais',
    closedOnHolidays: 'Fechado nos feriados',
  },
  errorsByField: {
    siteIds: {
      required: 'Escolha pelo menos um local.',
    },
  },
  closures: {
    new: 'Novo encerramento',
    save: 'Guardar',
    saved: 'Encerramento guardado',
    none: 'Sem encerramentos previstos',
    hint: 'Num dia de encerramento, as visitas semanais não se realizam e as mensais aguardam nova data.',
    past: 'Anteriores',
    siteCount_one: '{{count}} local',
    siteCount_other: '{{count}} locais',
    reasons: {
      annual: 'Encerramento anual',
      works: 'Obras',
      school: 'Férias escolares',
    },
    effects: {
      closed_one: '{{count}} visita semanal não se realiza.',
      closed_other: '{{count}} visitas semanais não se realizam.',
      to_reschedule_one: '{{count}} visita mensal fica por reagendar.',
      to_reschedule_other: '{{count}} visitas mensais ficam por reagendar.',
      standing_one: '{{count}} visita pontual ou movida mantém-se nestes dias.',
      standing_other:
        '{{count}} visitas pontuais ou movidas mantêm-se nestes dias.',
    },
    delete: 'Eliminar',
    deleted: 'Eliminado',
    deleteQuestion: 'Eliminar este encerramento?',
    deleteHint:
      'As suas visitas são repostas. As passadas que ninguém fez contam como em falta.',
    closedOn: 'O local está fechado: {{day}} ({{reason}}).',
    visitClosed: 'O local está fechado ({{reason}}), por isso não há visita.',
    visitOwed:
      'O local está fechado ({{reason}}). Esta visita precisa de nova data.',
    visitStands:
      'O local está fechado neste dia ({{reason}}), mas esta visita mantém-se.',
    reschedule: 'Escolher nova data',
    archiveHint:
      'Desative para arquivar. As suas séries terminam e deixa de ser proposto. O histórico e as visitas pontuais mantêm-se.',
    archiveWarning_one: 'Arquivar termina hoje {{count}} série neste local.',
    archiveWarning_other: 'Arquivar termina hoje {{count}} séries neste local.',
    archiveEndsTerms: 'As suas condições terminam a {{day}}.',
  },
  holidays: {
    new: 'Novo feriado',
    none: 'Não há próximos feriados na lista',
    add: 'Adicionar',
    addCount_one: 'Adicionar {{count}} feriado',
    addCount_other: 'Adicionar {{count}} feriados',
    fill: 'Preencher por país',
    fillHint: 'Escolha um país para adicionar um ano de feriados.',
    country: 'País',
    region: 'Região',
    wholeCountry: 'Todo o país',
    year: 'Ano',
    listed: 'Na lista',
    credit: 'Datas do projeto date-holidays, CC BY-SA 3.0',
    closingSites: 'Locais que fecham',
    closingCount: '{{closing}} de {{total}}. Os outros trabalham nos feriados.',
    deleteQuestion: 'Eliminar este feriado?',
    deleteHint: 'Passa a ser um dia normal, para as visitas e para as horas.',
  },
};
