export default {
  requests: {
    types: {
      absence: 'Absence',
      equipment: 'Equipment',
      incident: 'Incident',
      other: 'Other',
    },
  },
  notices: {
    request: {
      new: {
        title: 'New request',
        body: '{{person}} · $t(requests.types.{{type}})',
      },
      filed: {
        title: 'Request filed for you',
        body: '{{person}} filed a request on your behalf.',
      },
      markedAbsent: {
        title: 'Absence recorded',
        body: '{{person}} recorded your absence.',
      },
      absent: {
        title: 'Absence in your team',
        body: 'An absence was recorded for {{person}}.',
      },
      in_progress: {
        title: 'Request in progress',
        body: '{{person}} is working on your request.',
      },
      resolved: {
        title: 'Request resolved',
        body: '{{person}} resolved your request.',
      },
      closed: {
        title: 'Request closed',
        body: '{{person}} closed your request.',
      },
      accepted: {
        title: 'Absence accepted',
        body: '{{person}} accepted your absence.',
      },
      refused: {
        title: 'Absence refused',
        body: '{{person}} refused your absence.',
      },
      changed: {
        title: 'Request updated',
        body: '{{person}} updated your request.',
      },
      comment: {
        title: 'New comment',
        body: '{{person}} commented on a request.',
      },
      assigned: {
        title: 'Request assigned to you',
        body: '{{person}} asks you to handle a request.',
      },
    },
  },
  fieldErrors: {
    over_a_year: 'An absence lasts a year at most.',
    cannot_process: 'Choose this person’s supervisor or a manager.',
  },
};
