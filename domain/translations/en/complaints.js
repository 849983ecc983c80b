export default {
  requests: {
    types: {
      complaint: 'Client complaint',
    },
  },
  fieldNames: {
    complainant: 'Who complained',
    dueOn: 'Fix by',
    needsAction: 'Needs action',
    handled: 'Handled',
  },
  fieldErrors: {
    not_an_incident: 'Only an incident or a complaint can have rework.',
  },
  notices: {
    intervention: {
      actionNeeded: {
        title: 'Report needs action',
        body: '{{person}} reported a problem.',
      },
      actionNeededAtSite: {
        title: 'Report needs action',
        body: '{{person}} · {{site}}',
      },
    },
  },
};
