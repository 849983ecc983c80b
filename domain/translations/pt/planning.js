export default {
  fieldErrors: {
    end_not_after_start: 'O fim tem de ser depois do início.',
    shift_too_long: 'Um turno da noite dura menos de 24 horas.',
    before_first_day: 'O último dia não pode ser anterior ao primeiro.',
    series_only: 'Isto só muda com «Este dia e os seguintes».',
    one_day_only: 'Para mudar as visitas seguintes, altere os dias da semana.',
    day_is_past: 'Escolha hoje ou um dia posterior.',
    no_visit: 'Não há nenhuma visita prevista nesse dia.',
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
      changed: {
        title: 'Atribuição alterada',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      changedFrom: {
        title: 'Atribuição alterada',
        body: '{{site}} · a partir de {{day}}, {{start}}–{{end}}',
      },
      removed: {
        title: 'Foi-lhe retirada uma visita',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      removedFrom: {
        title: 'Foi-lhe retirada uma atribuição',
        body: '{{site}} · a partir de {{day}}, {{start}}–{{end}}',
      },
      cancelled: {
        title: 'Visita cancelada',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      cancelledFrom: {
        title: 'Atribuição cancelada',
        body: '{{site}} · a partir de {{day}}, {{start}}–{{end}}',
      },
      noStart: {
        title: 'Nenhum início recebido',
        body: '{{person}} · {{site}} · {{day}}, {{start}}',
      },
    },
  },
  refusals: {
    visit_started: 'Esta visita já começou e não pode ser alterada.',
    visit_past: 'Este dia já passou e não pode ser alterado.',
  },
  planning: {
    instructions: 'Instruções do local',
  },
};
