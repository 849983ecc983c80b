export default {
  refusals: {
    already_covered: 'Ces passages ne sont plus à remplacer.',
    cover_answered:
      'Vous avez déjà répondu. Appelez votre superviseur pour changer de réponse.',
  },
  notices: {
    assignment: {
      coverAsked: {
        title: 'Pouvez-vous remplacer ?',
        body_one: '{{site}} · {{day}}, {{start}}–{{end}}',
        body_other:
          '{{count}} passages. Le premier : {{site}}, {{day}}, {{start}}–{{end}}',
      },
      coverAccepted: {
        title: '{{person}} accepte de remplacer',
        body_one: '{{site}} · {{day}}, {{start}}–{{end}}',
        body_other: '{{count}} passages. Le premier : {{site}}, {{day}}',
      },
      coverDeclined: {
        title: '{{person}} ne peut pas remplacer',
        body_one:
          'De nouveau à remplacer : {{site}} · {{day}}, {{start}}–{{end}}',
        body_other:
          '{{count}} passages de nouveau à remplacer. Le premier : {{site}}, {{day}}',
      },
    },
  },
  sync: {
    entities: {
      'cover-requests': 'Remplacement',
    },
  },
  coverRequests: {
    title: 'Demandes de remplacement',
    accept: 'Oui, j’y vais',
    decline: 'Je ne peux pas',
    statuses: {
      asked: 'Demandé, sans réponse',
      accepted: 'Accepté',
      declined: 'Refusé',
    },
    answered: {
      accepted: 'Vous avez accepté',
      declined: 'Vous avez refusé',
    },
    overlapping: 'Certains de ces passages se chevauchent',
    lastingHint:
      'Pour un changement durable, confiez ses séries à un successeur.',
  },
  fieldNames: {
    absenteeId: 'À la place de',
    visits: 'Passages',
  },
};
