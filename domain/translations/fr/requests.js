export default {
  requests: {
    types: {
      absence: 'Absence',
      equipment: 'Matériel',
      incident: 'Incident',
      other: 'Autre',
    },
  },
  notices: {
    request: {
      new: {
        title: 'Nouvelle demande',
        body: '{{person}} · $t(requests.types.{{type}})',
      },
      filed: {
        title: 'Demande déposée pour vous',
        body: '{{person}} a déposé une demande en votre nom.',
      },
      markedAbsent: {
        title: 'Absence enregistrée',
        body: '{{person}} a enregistré votre absence.',
      },
      absent: {
        title: 'Absence dans votre équipe',
        body: 'Une absence a été enregistrée pour {{person}}.',
      },
      in_progress: {
        title: 'Demande en cours',
        body: '{{person}} traite votre demande.',
      },
      resolved: {
        title: 'Demande résolue',
        body: '{{person}} a résolu votre demande.',
      },
      closed: {
        title: 'Demande clôturée',
        body: '{{person}} a clôturé votre demande.',
      },
      accepted: {
        title: 'Absence acceptée',
        body: '{{person}} a accepté votre absence.',
      },
      refused: {
        title: 'Absence refusée',
        body: '{{person}} a refusé votre absence.',
      },
      changed: {
        title: 'Demande modifiée',
        body: '{{person}} a modifié votre demande.',
      },
      comment: {
        title: 'Nouveau commentaire',
        body: '{{person}} a commenté une demande.',
      },
      assigned: {
        title: 'Une demande vous est confiée',
        body: '{{person}} vous confie une demande.',
      },
    },
  },
  fieldErrors: {
    over_a_year: 'Une absence dure un an au plus.',
    cannot_process:
      'Choisissez le superviseur de cette personne ou un responsable.',
  },
};
