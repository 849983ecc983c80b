export default {
  fieldErrors: {
    end_not_after_start: 'O fim tem de ser depois do início.',
    shift_too_long: 'Um turno da noite dura menos de 24 horas.',
    before_first_day: 'O último dia não pode ser anterior ao primeiro.',
  },
  notices: {
    assignment: {
      new: {
        title: 'Nova atribuição',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      several: {
        title: 'O seu planeamento mudou',
        body: '{{count}} atribuições são novas ou foram alteradas.',
      },
    },
  },
};
