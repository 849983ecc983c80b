export default {
  fieldErrors: {
    end_not_after_start: 'La fin doit être après le début.',
    shift_too_long: 'Un service de nuit dure moins de 24 heures.',
    before_first_day: 'Le dernier jour ne peut pas précéder le premier.',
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
    },
  },
};
