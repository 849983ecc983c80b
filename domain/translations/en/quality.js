export default {
  quality: {
    scoreOf: 'Score {{score}} out of 100',
    noScore: 'No score yet',
    standard: {
      floors: 'Floors',
      surfaces: 'Desks and surfaces',
      washrooms: 'Washrooms',
      bins: 'Bins and waste',
      glass: 'Glass and mirrors',
      dust: 'Dust and cobwebs',
      supplies: 'Soap and paper refilled',
      equipment: 'Equipment put away',
    },
  },
  fieldNames: {
    labels: 'Checklist items',
  },
  fieldErrors: {
    has_template: 'There is already a checklist here. Edit that one.',
  },
  notices: {
    quality: {
      new: {
        title: 'New quality check',
        body: '{{site}} · {{day}}: {{score}} out of 100',
      },
      changed: {
        title: 'Quality score corrected',
        body: '{{site}} · {{day}}: now {{score}} out of 100',
      },
    },
  },
};
