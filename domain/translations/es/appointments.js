export default {
  refusals: {
    appointment_closed: 'Esta cita ya se ha realizado o cancelado.',
    appointment_moved:
      'Esta cita ha cambiado de hora. Compruebe la nueva y responda otra vez.',
  },
  notices: {
    appointment: {
      new: {
        title: 'Nueva cita',
        body: 'El {{day}} a las {{time}}. Confírmela, por favor.',
      },
      moved: {
        title: 'Cita modificada',
        body: 'El {{day}} a las {{time}}. Compruebe la hora y el lugar, y confirme de nuevo.',
      },
      cancelled: {
        title: 'Cita cancelada',
        body: 'Era el {{day}} a las {{time}}.',
      },
      confirmed: {
        title: 'Cita confirmada',
        body: '{{person}} · {{day}} a las {{time}}',
      },
      timeAsked: {
        title: 'Otra hora solicitada',
        body: '{{person}} no puede acudir el {{day}} a las {{time}}.',
      },
      followUpDue: {
        title: 'Seguimiento pendiente',
        body: '{{person}} · cita del {{day}}',
      },
    },
  },
  calendar: {
    previous: 'Mes anterior',
    next: 'Mes siguiente',
  },
};
