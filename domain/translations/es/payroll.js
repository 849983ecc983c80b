export default {
  contracts: {
    plannedOfContract: '{{planned}} de {{contract}}',
    group: 'Nómina y contratos',
    rules: 'Reglas de nómina',
    rulesSummary: 'Horas nocturnas, jornada completa y trayectos',
    rulesHint:
      'Los cambios se aplican a todos los meses abiertos. Los cerrados conservan sus cifras.',
    fullTimeHint:
      'Por encima, las horas de la semana son extraordinarias. Entre el contrato y este límite, son complementarias.',
    travelHint:
      'El tiempo entre dos centros cuenta como trayecto si no supera esta duración.',
    weeklyHours: '{{time}} por semana',
    noHours: 'Sin horas de contrato, ninguna hora es complementaria.',
    addHours: 'Nuevas horas de contrato',
    mondayHint: 'Cada semana usa las horas vigentes el lunes.',
    delete: 'Eliminar',
    deleteHint:
      'Elimínelo solo si fue un error. Volverá a aplicarse el contrato anterior.',
    soldFor: '{{time}} al mes por {{price}}',
    costPerHour: 'Cuesta {{cost}} por hora',
    noTerms:
      'Introduzca las horas y el precio vendidos para ver el margen del centro. Solo los ven los gerentes.',
    noTermsIn: 'Sin condiciones en {{month}}',
    addTerms: 'Nuevas condiciones',
    costHint: 'Lo que le cuesta una hora de una persona, con cargas incluidas.',
    untilHint:
      'Déjelo vacío salvo que el contrato termine. Las nuevas condiciones sustituyen a estas desde su primer día.',
    margin: 'Margen',
    margins: 'Márgenes',
    marginsSummary: 'Qué contratos pierden dinero',
    sold: 'Vendido',
    price: 'Precio',
    cost: 'Coste',
    workedAgainstSold: 'Trabajado frente a vendido',
    workedOfSold: 'Trabajado {{worked}}, vendido {{sold}}',
    priceAndCost: 'Precio {{price}}, coste {{cost}}',
    marginAgainstSold: '{{margin}}, frente a {{sold}} previstos',
    sitesAtLoss: 'Centros con pérdidas',
    monthUnderWay:
      'Este mes no ha terminado: los precios son del mes entero y los costes, los de hasta hoy.',
    noMargins: 'Ningún centro tiene condiciones este mes',
    noMarginsHint:
      'Abra un centro e introduzca las horas y el precio vendidos en sus ajustes.',
    aboveContract: 'Por encima del contrato',
  },
  sync: {
    entities: {
      'work-contracts': 'Horas de contrato',
      'site-contracts': 'Condiciones del contrato',
      'payroll-periods': 'Cierre del mes',
      'payroll-approvals': 'Aprobación de horas',
    },
  },
  fieldNames: {
    nightStart: 'Inicio de la noche',
    nightEnd: 'Fin de la noche',
    fullTimeWeeklyMin: 'Semana a jornada completa (horas)',
    travelGapMin: 'Trayecto máximo (minutos)',
    currency: 'Moneda',
    weeklyMin: 'Horas por semana',
    soldMinPerMonth: 'Horas vendidas al mes',
    monthlyPriceCents: 'Precio mensual',
    hourlyCostCents: 'Coste por hora',
    from: 'Desde',
    until: 'Hasta',
    month: 'Mes',
  },
  fieldErrors: {
    not_a_currency: 'Use un código de tres letras, como EUR.',
    same_as_start: 'El fin debe ser distinto del inicio.',
    not_a_month: 'Indique un mes como 2027-02.',
    month_not_started: 'Este mes no ha empezado.',
    month_not_ended: 'Este mes no ha terminado.',
  },
  payroll: {
    categories: {
      workedMin: 'Trabajado',
      nightMin: 'Nocturno',
      sundayMin: 'Domingo',
      holidayMin: 'Festivo',
      travelMin: 'Trayectos',
      extraMin: 'Complementarias',
      overtimeMin: 'Extraordinarias',
      missedMin: 'No realizado',
    },
    fileTitles: {
      payroll: 'Nómina {{month}}',
      weeks: 'Nómina por semana {{month}}',
      timesheets: 'Hojas de horas {{month}}',
    },
    draftTitle: '{{title}} (Borrador)',
    draft: 'Borrador',
    final: 'Definitivo',
    inMinutes: '{{label}} (min)',
    inHours: '{{label}} (h)',
    adjustedMonth: 'Regularización de',
    adjustmentFor: 'Regularización de {{month}}',
    timesheet: 'Hoja de horas',
    times: 'Horario',
    total: 'Total',
    missedTime: '{{time}} sin realizar',
    staffNumber: 'N.º de empleado {{number}}',
    approved: 'Aprobado',
    notApproved: 'Aún sin aprobar',
    byCategory: 'Horas por categoría',
    employeeSigns: 'Empleado: fecha y firma',
    employerSigns: 'Empresa: fecha y firma',
    none: 'No hay horas en este mes',
    columns: {
      night: 'Noche',
      sunday: 'Dom.',
      holiday: 'Festivo',
      travel: 'Trayecto',
      extra: 'Compl.',
      overtime: 'Extra',
      absent: 'Ausencia',
    },
    monthClose: 'Cierre',
    stillOpen: '{{month}} sigue abierto',
    states: {
      open: 'Abierto',
      closed: 'Cerrado',
    },
    stepTitle: '{{number}}. {{title}}',
    steps: {
      review: 'Revisar',
      approve: 'Aprobar',
      close: 'Cerrar',
      send: 'Enviar',
    },
    entryCount_one: '{{count}} registro',
    entryCount_other: '{{count}} registros',
    missedCount_one: '{{count}} visita no realizada',
    missedCount_other: '{{count}} visitas no realizadas',
    silentCount_one: '{{count}} teléfono sin contacto',
    silentCount_other: '{{count}} teléfonos sin contacto',
    silentSince: 'Sin contacto desde el {{day}}',
    neverHeard: 'Teléfono nunca conectado',
    silentHint:
      'Sin contacto desde su última visita, pueden guardar trabajo. Pida a cada persona que abra la aplicación.',
    reviewHint:
      'Los registros con aviso y los relojes abiertos impiden el cierre. Si una visita sí se hizo, introduzca sus horas.',
    allReviewed: 'Sin registros con aviso ni visitas no realizadas',
    approvedOf_one: '{{approved}} de {{count}} persona',
    approvedOf_other: '{{approved}} de {{count}} personas',
    approveFor: 'Aprobar el mes de {{name}}',
    approveCount_one: 'Aprobar a {{count}} persona',
    approveCount_other: 'Aprobar a {{count}} personas',
    approvedCount_one: '{{count}} persona aprobada',
    approvedCount_other: '{{count}} personas aprobadas',
    readyCount_one:
      '{{count}} persona no tiene nada por revisar. Un cambio posterior anula la aprobación.',
    readyCount_other:
      '{{count}} personas no tienen nada por revisar. Un cambio posterior anula la aprobación de esa persona.',
    approveSingly_one:
      '{{count}} persona tiene algo por revisar. Apruébela después desde la lista.',
    approveSingly_other:
      '{{count}} personas tienen algo por revisar. Apruébelas después una a una desde la lista.',
    nobodyToApprove: 'No le queda nadie por aprobar.',
    changedSinceApproval: 'Cambió tras la aprobación',
    freezes: 'Fija las cifras',
    closedOn: 'Cerrado el {{day}}',
    closeMonth: 'Cerrar {{month}}',
    confirmClose: 'Cerrar el mes',
    closeHint:
      'Sus cifras y archivos ya no cambiarán. El trabajo que llegue después aparecerá en el mes siguiente, como regularización.',
    missedWarning_one:
      '{{count}} visita no tiene horas y contará como no realizada.',
    missedWarning_other:
      '{{count}} visitas no tienen horas y contarán como no realizadas.',
    silentWarning_one:
      '{{count}} teléfono sin contacto aún puede guardar trabajo.',
    silentWarning_other:
      '{{count}} teléfonos sin contacto aún pueden guardar trabajo.',
    approvesRest_one: 'El cierre también aprueba a {{count}} persona.',
    approvesRest_other: 'El cierre también aprueba a {{count}} personas.',
    managerCloses: 'Un gerente cierra el mes cuando ha terminado.',
    closedToast: 'Mes cerrado',
    reopen: 'Reabrir',
    reopenMonth: 'Reabrir {{month}}',
    reopenHint:
      'El mes se vuelve a calcular, así que los archivos enviados pueden dejar de coincidir. El trabajo tardío no exige reabrir: pasa al mes siguiente.',
    reopenedNote: 'Reabierto por {{name}} ({{when}}): {{reason}}',
    reopenedToast: 'Mes reabierto',
    sendSummary: 'Nómina y resúmenes de clientes',
    exportDraft: 'Exportar borrador',
    draftHint:
      'Este mes está abierto, así que sus archivos indican «Borrador».',
    files: {
      workbook: {
        title: 'Archivo de nómina (Excel)',
        summary: 'Por persona, y por persona y semana',
      },
      byPerson: {
        title: 'Por persona (CSV)',
        summary: 'Para un programa de nóminas',
      },
      byWeek: {
        title: 'Por semana (CSV)',
        summary: 'Una fila por persona y semana',
      },
      timesheets: {
        title: 'Hojas de horas (PDF)',
        summary: 'Una página por persona, para firmar',
      },
    },
    fromMonth: 'De {{month}}',
    fromEarlierMonths: 'Meses anteriores',
    adjustmentLine: 'De {{month}}: {{amounts}}',
    adjustmentHint: 'Esto cambió tras el cierre de ese mes, y cuenta con este.',
    weekTime: 'Semana entera con trayectos: {{time}}',
    weekTimeOfContract:
      'Semana entera con trayectos: {{time}}, con un contrato de {{contract}}',
  },
  refusals: {
    month_closed: 'Este mes ya está cerrado.',
    earlier_month_open:
      'Los meses se cierran en orden. Cierre primero el anterior.',
    later_month_closed:
      'Ya hay un mes posterior cerrado, así que este no se puede cerrar.',
    entries_to_review:
      'Quedan registros por revisar. Acéptelos o corríjalos primero.',
    clocks_open:
      'Un reloj sigue en marcha o en pausa. Hay que detenerlo o corregirlo primero.',
    figures_changed:
      'Estas horas acaban de cambiar. Revíselas y apruebe de nuevo.',
    month_open: 'Este mes ya está abierto.',
    not_latest_closed: 'Solo se puede reabrir el último mes cerrado.',
  },
  errorsByField: {
    weeklyMin: {
      invalid: 'Introduzca horas, como 20 o 17,5.',
    },
    fullTimeWeeklyMin: {
      invalid: 'Introduzca horas, como 40 o 37,5.',
    },
    soldMinPerMonth: {
      invalid: 'Introduzca horas, como 85 o 86,5.',
    },
    travelGapMin: {
      invalid: 'Introduzca minutos enteros, como 30.',
    },
    monthlyPriceCents: {
      invalid: 'Introduzca un importe, como 2125,50.',
    },
    hourlyCostCents: {
      invalid: 'Introduzca un importe, como 21,50.',
    },
  },
};
