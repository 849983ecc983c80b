export default {
  notices: {
    order: {
      new: {
        title: 'Nouvelle commande',
        body: '{{person}} demande des fournitures pour {{site}}.',
      },
      approved: {
        title: 'Commande validée',
        body: '{{person}} a validé votre commande pour {{site}}.',
      },
      rejected: {
        title: 'Commande refusée',
        body: '{{person}} a refusé votre commande pour {{site}}.',
      },
      delivered: {
        title: 'Commande livrée',
        body: 'Votre commande pour {{site}} a été livrée.',
      },
      several: {
        title: 'Commandes livrées',
        body: '{{count}} de vos commandes ont été livrées.',
      },
      toDeliver: {
        title: 'Commande à livrer',
        body: '{{person}} a validé une commande pour {{site}}.',
      },
      severalToDeliver: {
        title: 'Commandes à livrer',
        body: '{{count}} commandes ont été validées.',
      },
    },
  },
  refusals: {
    order_approved: 'Cette commande a déjà été validée.',
    order_rejected: 'Cette commande a déjà été refusée.',
    order_delivered: 'Cette commande a déjà été livrée.',
  },
  fieldErrors: {
    skipped_step: 'Le statut avance d’une étape à la fois.',
    item_twice: 'Chaque article ne doit figurer qu’une fois.',
  },
  fieldNames: {
    lines: 'Articles',
    rejectReason: 'Motif',
  },
  errorsByField: {
    lines: {
      required: 'Ajoutez au moins un article.',
      invalid: 'Corrigez les quantités signalées en rouge.',
      out_of_range: 'Corrigez les quantités signalées en rouge.',
    },
    qty: {
      invalid: 'Saisissez un nombre entier de 1 à 999, ou laissez vide.',
    },
    rejectReason: {
      required: 'Indiquez un motif. Le demandeur le verra.',
    },
  },
  orders: {
    order: 'Commande',
    new: 'Nouvelle commande',
    send: 'Envoyer la commande',
    saved: 'Commande enregistrée',
    search: 'Rechercher une commande',
    searchCatalogue: 'Rechercher un article',
    statuses: {
      pending: 'En attente',
      approved: 'Validée',
      delivered: 'Livrée',
      rejected: 'Refusée',
    },
    lists: {
      pending: 'En attente',
      approved: 'Validées',
      delivered: 'Livrées',
      rejected: 'Refusées',
    },
    none: {
      pending: 'Aucune commande en attente',
      approved: 'Aucune commande à livrer',
      delivered: 'Aucune livraison récente',
      rejected: 'Aucune commande refusée',
    },
    noneHint:
      'Il manque des fournitures sur un site ? Commandez dans le catalogue, même sans réseau.',
    approve: 'Valider',
    reject: 'Refuser',
    rejectOrder: 'Refuser la commande',
    whyReject: 'Pourquoi refuser cette commande ?',
    reasons: {
      onSite: 'Déjà sur place',
      twice: 'Commandé deux fois',
      tooMany: 'Quantité trop élevée',
    },
    deliver: 'Marquer livrée',
    deliverCount_one: 'Marquer {{count}} commande livrée',
    deliverCount_other: 'Marquer {{count}} commandes livrées',
    done: {
      approved: 'Commande validée',
      rejected: 'Commande refusée',
      delivered_one: '{{count}} commande livrée',
      delivered_other: '{{count}} commandes livrées',
    },
    steps: {
      pending: 'En attente d’une décision',
      approved: 'En attente de livraison',
      delivered: 'Classée dans Livrées',
    },
    ordered: 'Commandée',
    timeline: 'Chronologie',
    select: 'Sélectionner',
    pickingList: 'À préparer',
    count_one: '{{count}} commande',
    count_other: '{{count}} commandes',
    items_one: '{{count}} article',
    items_other: '{{count}} articles',
    moreItems_one: '{{count}} autre article',
    moreItems_other: '{{count}} autres articles',
    repeatLast: 'Refaire la dernière commande',
    again: 'Commander à nouveau',
    someLeftOut: 'Les articles retirés du catalogue n’ont pas été repris.',
    noSuchItem:
      'Aucun article ne porte ce nom. Vous pouvez le demander dans la note.',
    emptyCatalogue:
      'Le catalogue est vide. Un responsable le remplit dans Administration.',
    openCatalogue: 'Ouvrir le catalogue',
    noteHint: 'Où déposer la commande, ou pour quand',
    more: 'Un de plus : {{name}}',
    fewer: 'Un de moins : {{name}}',
    quantityOf: 'Quantité : {{name}}',
    delete: 'Supprimer la commande',
    deleteTitle: 'Supprimer cette commande ?',
    deleteMessage:
      'Elle sera retirée pour tout le monde et rien ne sera livré.',
    deleteConfirm: 'Supprimer',
    deleted: 'Commande supprimée',
    oldestFrom: 'La plus ancienne : {{day}}',
    toDeliver: '{{total}} à livrer',
    nothingWaits: 'Rien en attente',
  },
};
