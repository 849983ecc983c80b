export default {
  fieldErrors: {
    same_person: 'Elija a otra persona.',
    account_disabled: 'La cuenta de esta persona está desactivada.',
  },
  notices: {
    assignment: {
      handedOver: {
        title: 'Su trabajo se ha traspasado',
        body_one: '{{count}} asignación sale de su agenda desde el {{day}}.',
        body_other:
          '{{count}} asignaciones salen de su agenda desde el {{day}}.',
      },
      takenOver: {
        title: 'Releva a {{person}}',
        body_one: '{{count}} asignación es suya desde el {{day}}.',
        body_other: '{{count}} asignaciones son suyas desde el {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      handovers: 'Traspaso',
      unavailabilities: 'Disponibilidad',
    },
  },
  fieldNames: {
    toUserId: 'A',
    exceptions: 'Excepciones',
  },
  errorsByField: {
    toUserId: {
      required: 'Elija quién toma el relevo.',
    },
  },
  handovers: {
    title: 'Traspasar',
    save_one: 'Traspasar {{count}} asignación',
    save_other: 'Traspasar {{count}} asignaciones',
    saved: 'Trabajo traspasado',
    assignmentCount_one: '{{count}} asignación',
    assignmentCount_other: '{{count}} asignaciones',
    useCover:
      'Un traspaso es definitivo. Para vacaciones o una baja, use «Cubrir»: así las visitas cuentan como ausencia en la nómina.',
    nobody: 'Nadie',
    nobodyHint: 'Las visitas sin agente quedan por cubrir',
    hours: '{{name}} {{before}} → {{after}}',
    toCover: '{{number}} por cubrir',
    jobsFollow_one: 'También pasa {{count}} servicio puntual abierto.',
    jobsFollow_other: 'También pasan {{count}} servicios puntuales abiertos.',
    jobsToYou_one:
      '{{count}} servicio puntual abierto pasa a usted, salvo que tenga otro agente.',
    jobsToYou_other:
      '{{count}} servicios puntuales abiertos pasan a usted, salvo que tengan otro agente.',
    nothing: 'Esta persona no tiene trabajo a partir de esta fecha.',
    startsToday:
      'Las visitas pasadas no cambian. El trabajo se traspasa a partir de hoy.',
    leavingDate: 'Fecha de salida',
    noLeavingDate: 'Sin fecha',
    leavingHint:
      'Las visitas posteriores quedan por cubrir. La cuenta se desactiva al mediodía siguiente.',
    leavingPast: 'Este día ya pasó, así que la cuenta se desactivará hoy.',
    laterCount_one: 'Queda {{count}} asignación por traspasar.',
    laterCount_other: 'Quedan {{count}} asignaciones por traspasar.',
  },
  availability: {
    title: 'No disponible',
    none: 'No hay días ni horas excluidos.',
    add: 'Añadir días u horas',
    allDay: 'Todo el día',
    privacy: 'Solo lo ven esta persona y sus responsables.',
    noteExample: 'Otro empleo, clases…',
    deleteQuestion: '¿Vuelve a estar disponible en este horario?',
    lastDay: 'Último día: {{day}}',
    absentOn: 'Ausente el {{day}}',
    neverOnDay: 'Nunca disponible el {{weekday}}',
    neverInSlot: 'Nunca disponible el {{weekday}}, {{slot}}',
    warning: '{{name}}: {{reason}}.',
    otherDays_one: 'También {{count}} día más.',
    otherDays_other: 'También {{count}} días más.',
    manyOtherDays: 'También muchos días más.',
    perWeek: '{{hours}} por semana',
    thatWeek: '{{hours}} esa semana',
    aboveContract:
      '{{name}} tendría {{planned}} por semana, con un contrato de {{contract}}.',
  },
};
