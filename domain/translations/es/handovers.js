export default {
  fieldErrors: {
    same_person: 'Elija a otra persona.',
    account_disabled: 'La cuenta de esta persona está desactivada.',
  },
  notices: {
    assignment: {
      handedOver: {
        title: 'Su trabajo se ha traspasado',
        body_one:
          '{{count}} asignación sale de su planificación desde el {{day}}.',
        body_other:
          '{{count}} asignaciones salen de su planificación desde el {{day}}.',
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
};
