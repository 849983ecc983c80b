export default {
  requests: {
    types: {
      complaint: 'Reclamação de cliente',
    },
  },
  fieldNames: {
    complainant: 'Quem reclamou',
    dueOn: 'Corrigir até',
    needsAction: 'Requer ação',
    handled: 'Tratado',
  },
  fieldErrors: {
    not_an_incident: 'Só um incidente ou uma reclamação pode ter uma correção.',
  },
  notices: {
    intervention: {
      actionNeeded: {
        title: 'Um relatório requer ação',
        body: '{{person}} comunicou um problema.',
      },
      actionNeededAtSite: {
        title: 'Um relatório requer ação',
        body: '{{person}} · {{site}}',
      },
    },
  },
};
