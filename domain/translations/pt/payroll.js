export default {
  contracts: {
    plannedOfContract: '{{planned}} de {{contract}}',
    group: 'Salários e contratos',
    rules: 'Regras salariais',
    rulesSummary: 'Horas noturnas, tempo inteiro e trajetos',
    rulesHint:
      'As alterações aplicam-se a todos os meses abertos. Os fechados mantêm os valores.',
    fullTimeHint:
      'Acima disto, as horas da semana são extraordinárias. Entre o contrato e este limite, são complementares.',
    travelHint:
      'O tempo entre dois locais conta como trajeto se não exceder esta duração.',
    weeklyHours: '{{time}} por semana',
    noHours: 'Sem horas de contrato, nenhuma hora é complementar.',
    addHours: 'Novas horas de contrato',
    mondayHint: 'Cada semana usa as horas em vigor na segunda-feira.',
    delete: 'Eliminar',
    deleteHint:
      'Elimine apenas se foi um engano. Volta a aplicar-se o contrato anterior.',
    soldFor: '{{time}} por mês por {{price}}',
    costPerHour: 'Custa {{cost}} por hora',
    noTerms:
      'Introduza as horas e o preço vendidos para ver a margem do local. Só os gestores os veem.',
    noTermsIn: 'Sem condições em {{month}}',
    addTerms: 'Novas condições',
    costHint: 'O que lhe custa uma hora de uma pessoa, com encargos.',
    untilHint:
      'Deixe vazio, salvo se o contrato terminar. As novas condições substituem estas a partir do primeiro dia.',
    margin: 'Margem',
    margins: 'Margens',
    marginsSummary: 'Que contratos perdem dinheiro',
    sold: 'Vendido',
    price: 'Preço',
    cost: 'Custo',
    workedAgainstSold: 'Trabalhado face ao vendido',
    workedOfSold: 'Trabalhado {{worked}}, vendido {{sold}}',
    priceAndCost: 'Preço {{price}}, custo {{cost}}',
    marginAgainstSold: '{{margin}}, face a {{sold}} previstos',
    sitesAtLoss: 'Locais com prejuízo',
    monthUnderWay:
      'Este mês ainda não terminou: os preços são do mês inteiro e os custos, os de até hoje.',
    noMargins: 'Nenhum local tem condições neste mês',
    noMarginsHint:
      'Abra um local e introduza as horas e o preço vendidos nas definições.',
    aboveContract: 'Acima do contrato',
  },
  sync: {
    entities: {
      'work-contracts': 'Horas de contrato',
      'site-contracts': 'Condições do contrato',
      'payroll-periods': 'Fecho do mês',
      'payroll-approvals': 'Aprovação de horas',
    },
  },
  fieldNames: {
    nightStart: 'Início da noite',
    nightEnd: 'Fim da noite',
    fullTimeWeeklyMin: 'Semana a tempo inteiro (horas)',
    travelGapMin: 'Trajeto máximo (minutos)',
    currency: 'Moeda',
    weeklyMin: 'Horas por semana',
    soldMinPerMonth: 'Horas vendidas por mês',
    monthlyPriceCents: 'Preço mensal',
    hourlyCostCents: 'Custo por hora',
    from: 'A partir de',
    until: 'Até',
    month: 'Mês',
  },
  fieldErrors: {
    not_a_currency: 'Use um código de três letras, como EUR.',
    same_as_start: 'O fim tem de ser diferente do início.',
    not_a_month: 'Indique um mês como 2027-02.',
    month_not_started: 'Este mês ainda não começou.',
    month_not_ended: 'Este mês ainda não terminou.',
  },
  payroll: {
    categories: {
      workedMin: 'Trabalhado',
      nightMin: 'Noturno',
      sundayMin: 'Domingo',
      holidayMin: 'Feriado',
      travelMin: 'Trajetos',
      extraMin: 'Complementares',
      overtimeMin: 'Extraordinárias',
      missedMin: 'Em falta',
    },
    fileTitles: {
      payroll: 'Salários {{month}}',
      weeks: 'Salários por semana {{month}}',
      timesheets: 'Folhas de horas {{month}}',
    },
    draftTitle: '{{title}} (Rascunho)',
    draft: 'Rascunho',
    final: 'Definitivo',
    inMinutes: '{{label}} (min)',
    inHours: '{{label}} (h)',
    adjustedMonth: 'Acerto de',
    adjustmentFor: 'Acerto de {{month}}',
    timesheet: 'Folha de horas',
    times: 'Horário',
    total: 'Total',
    missedTime: '{{time}} em falta',
    staffNumber: 'N.º de funcionário {{number}}',
    approved: 'Aprovado',
    notApproved: 'Ainda por aprovar',
    byCategory: 'Horas por categoria',
    employeeSigns: 'Trabalhador: data e assinatura',
    employerSigns: 'Empregador: data e assinatura',
    none: 'Sem horas neste mês',
    columns: {
      night: 'Noite',
      sunday: 'Dom.',
      holiday: 'Feriado',
      travel: 'Trajetos',
      extra: 'Compl.',
      overtime: 'Extra',
      absent: 'Ausência',
    },
    monthClose: 'Fecho',
    stillOpen: '{{month}} continua aberto',
    states: {
      open: 'Aberto',
      closed: 'Fechado',
    },
    stepTitle: '{{number}}. {{title}}',
    steps: {
      review: 'Rever',
      approve: 'Aprovar',
      close: 'Fechar',
      send: 'Enviar',
    },
    entryCount_one: '{{count}} registo',
    entryCount_other: '{{count}} registos',
    missedCount_one: '{{count}} visita em falta',
    missedCount_other: '{{count}} visitas em falta',
    silentCount_one: '{{count}} telemóvel sem contacto',
    silentCount_other: '{{count}} telemóveis sem contacto',
    silentSince: 'Sem contacto desde {{day}}',
    neverHeard: 'Telemóvel nunca ligado',
    silentHint:
      'Sem contacto desde a última visita, podem guardar trabalho. Peça a cada pessoa que abra a aplicação.',
    reviewHint:
      'Os registos com alerta e os relógios abertos impedem o fecho. Se uma visita em falta foi feita, introduza as horas.',
    allReviewed: 'Sem registos com alerta nem visitas em falta',
    approvedOf_one: '{{approved}} de {{count}} pessoa',
    approvedOf_other: '{{approved}} de {{count}} pessoas',
    approveFor: 'Aprovar o mês de {{name}}',
    approveCount_one: 'Aprovar {{count}} pessoa',
    approveCount_other: 'Aprovar {{count}} pessoas',
    approvedCount_one: '{{count}} pessoa aprovada',
    approvedCount_other: '{{count}} pessoas aprovadas',
    readyCount_one:
      '{{count}} pessoa não tem nada a rever. Uma alteração posterior anula a aprovação.',
    readyCount_other:
      '{{count}} pessoas não têm nada a rever. Uma alteração posterior anula a aprovação dessa pessoa.',
    approveSingly_one:
      '{{count}} pessoa tem algo a rever. Aprove-a depois a partir da lista.',
    approveSingly_other:
      '{{count}} pessoas têm algo a rever. Aprove-as depois uma a uma a partir da lista.',
    nobodyToApprove: 'Não tem mais ninguém para aprovar.',
    changedSinceApproval: 'Alterado após a aprovação',
    freezes: 'Fixa os valores',
    closedOn: 'Fechado a {{day}}',
    closeMonth: 'Fechar {{month}}',
    confirmClose: 'Fechar o mês',
    closeHint:
      'Os valores e os ficheiros deixam de mudar. O trabalho que chegar depois aparece no mês seguinte, como acerto.',
    missedWarning_one:
      '{{count}} visita não tem horas e contará como em falta.',
    missedWarning_other:
      '{{count}} visitas não têm horas e contarão como em falta.',
    silentWarning_one:
      '{{count}} telemóvel sem contacto ainda pode guardar trabalho.',
    silentWarning_other:
      '{{count}} telemóveis sem contacto ainda podem guardar trabalho.',
    approvesRest_one: 'O fecho também aprova {{count}} pessoa.',
    approvesRest_other: 'O fecho também aprova {{count}} pessoas.',
    managerCloses: 'Um gestor fecha o mês depois de este terminar.',
    closedToast: 'Mês fechado',
    reopen: 'Reabrir',
    reopenMonth: 'Reabrir {{month}}',
    reopenHint:
      'O mês é calculado de novo, pelo que os ficheiros enviados podem deixar de coincidir. O trabalho em atraso não exige reabrir: passa para o mês seguinte.',
    reopenedNote: 'Reaberto por {{name}} ({{when}}): {{reason}}',
    reopenedToast: 'Mês reaberto',
    sendSummary: 'Salários e resumos de clientes',
    exportDraft: 'Exportar rascunho',
    draftHint:
      'Este mês está aberto, pelo que os ficheiros indicam «Rascunho».',
    files: {
      workbook: {
        title: 'Ficheiro de salários (Excel)',
        summary: 'Por pessoa, e por pessoa e semana',
      },
      byPerson: {
        title: 'Por pessoa (CSV)',
        summary: 'Para um programa de salários',
      },
      byWeek: {
        title: 'Por semana (CSV)',
        summary: 'Uma linha por pessoa e semana',
      },
      timesheets: {
        title: 'Folhas de horas (PDF)',
        summary: 'Uma página por pessoa, para assinar',
      },
    },
    fromMonth: 'De {{month}}',
    fromEarlierMonths: 'Meses anteriores',
    adjustmentLine: 'De {{month}}: {{amounts}}',
    adjustmentHint: 'Isto mudou após o fecho desse mês, e conta com este.',
    weekTime: 'Semana inteira com trajetos: {{time}}',
    weekTimeOfContract:
      'Semana inteira com trajetos: {{time}}, para um contrato de {{contract}}',
  },
  refusals: {
    month_closed: 'Este mês já está fechado.',
    earlier_month_open: 'Os meses fecham por ordem. Feche primeiro o anterior.',
    later_month_closed:
      'Já há um mês posterior fechado, pelo que este não pode ser fechado.',
    entries_to_review:
      'Ainda há registos a rever. Aceite-os ou corrija-os primeiro.',
    clocks_open:
      'Há um relógio a contar ou em pausa. É preciso pará-lo ou corrigi-lo primeiro.',
    figures_changed:
      'Estas horas acabaram de mudar. Verifique-as e aprove de novo.',
    month_open: 'Este mês já está aberto.',
    not_latest_closed: 'Só é possível reabrir o último mês fechado.',
  },
  errorsByField: {
    weeklyMin: {
      invalid: 'Introduza horas, como 20 ou 17,5.',
    },
    fullTimeWeeklyMin: {
      invalid: 'Introduza horas, como 40 ou 37,5.',
    },
    soldMinPerMonth: {
      invalid: 'Introduza horas, como 85 ou 86,5.',
    },
    travelGapMin: {
      invalid: 'Introduza minutos inteiros, como 30.',
    },
    monthlyPriceCents: {
      invalid: 'Introduza um valor, como 2125,50.',
    },
    hourlyCostCents: {
      invalid: 'Introduza um valor, como 21,50.',
    },
  },
};
