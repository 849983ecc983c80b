export default {
  refusals: {
    appointment_closed: 'Esta reunião já foi realizada ou cancelada.',
    appointment_moved:
      'Esta reunião mudou de hora. Verifique a nova hora e responda outra vez.',
  },
  notices: {
    appointment: {
      new: {
        title: 'Nova reunião',
        body: '{{day}} às {{time}}. Confirme, por favor.',
      },
      moved: {
        title: 'Reunião alterada',
        body: '{{day}} às {{time}}. Verifique a hora e o local e confirme de novo.',
      },
      cancelled: {
        title: 'Reunião cancelada',
        body: 'Estava prevista para {{day}} às {{time}}.',
      },
      confirmed: {
        title: 'Reunião confirmada',
        body: '{{person}} · {{day}} às {{time}}',
      },
      timeAsked: {
        title: 'Pedido de outra hora',
        body: '{{person}} não pode comparecer: {{day}} às {{time}}.',
      },
      followUpDue: {
        title: 'Acompanhamento por fazer',
        body: '{{person}} · reunião de {{day}}',
      },
    },
  },
  calendar: {
    previous: 'Mês anterior',
    next: 'Mês seguinte',
  },
};
