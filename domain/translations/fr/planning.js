export default {
  fieldErrors: {
    end_not_after_start: 'La fin doit être après le début.',
    shift_too_long: 'Un service de nuit dure moins de 24 heures.',
    before_first_day: 'Le dernier jour ne peut pas précéder le premier.',
    series_only: 'Ceci ne change qu’avec « Ce jour et les suivants ».',
    one_day_only: 'Pour déplacer les passages suivants, changez leurs jours.',
    day_is_past: 'Choisissez aujourd’hui ou un jour suivant.',
    no_visit: 'Aucun passage n’est prévu ce jour-là.',
  },
  notices: {
    assignment: {
      new: {
        title: 'Nouvelle affectation',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      several: {
        title: 'Votre planning a changé',
        body: '{{count}} affectations sont nouvelles ou modifiées.',
      },
      changed: {
        title: 'Affectation modifiée',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      changedFrom: {
        title: 'Affectation modifiée',
        body: '{{site}} · à partir du {{day}}, {{start}}–{{end}}',
      },
      removed: {
        title: 'Un passage vous a été retiré',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      removedFrom: {
        title: 'Une affectation vous a été retirée',
        body: '{{site}} · à partir du {{day}}, {{start}}–{{end}}',
      },
      cancelled: {
        title: 'Passage annulé',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      cancelledFrom: {
        title: 'Affectation annulée',
        body: '{{site}} · à partir du {{day}}, {{start}}–{{end}}',
      },
      noStart: {
        title: 'Aucun début reçu',
        body: '{{person}} · {{site}} · {{day}}, {{start}}',
      },
    },
  },
  refusals: {
    visit_started: 'Ce passage a commencé : il ne peut plus être modifié.',
    visit_past: 'Ce jour est passé : il ne peut plus être modifié.',
  },
  planning: {
    instructions: 'Consignes du site',
  },
};
