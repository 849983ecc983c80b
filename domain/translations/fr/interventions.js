export default {
  refusals: {
    intervention_done: 'Cette intervention est déjà terminée.',
    intervention_cancelled: 'Cette intervention a été annulée.',
    intervention_moved: 'Le statut de l’intervention ne le permet pas.',
  },
  fieldErrors: {
    not_a_visit_day: 'L’affectation n’a pas de passage ce jour-là.',
    work_begun: 'Ce champ ne peut plus changer une fois le travail commencé.',
  },
  notices: {
    intervention: {
      given: {
        title: 'Nouvelle intervention ponctuelle',
        body: '{{site}} · pour le {{day}}',
      },
      withdrawn: {
        title: 'Une intervention vous a été retirée',
        body: '{{site}} · {{day}}',
      },
      cancelled: {
        title: 'Intervention annulée',
        body: '{{site}} · {{day}} · par {{person}}',
      },
      flagged: {
        title: 'Heures à vérifier',
        body: '{{person}} · {{site}} · {{day}}',
      },
      corrected: {
        title: 'Vos heures ont été corrigées',
        body: '{{site}} · {{day}} · par {{person}}',
      },
      several: {
        title: 'Vos interventions ont changé',
        body: '{{count}} interventions sont nouvelles ou modifiées.',
      },
    },
  },
};
