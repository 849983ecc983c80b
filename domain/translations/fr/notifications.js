export default {
  notifications: {
    all: 'Toutes',
    isUnread: 'Non lue',
    markAllRead: 'Tout marquer comme lu',
    markedRead: 'Marquées comme lues',
    none: 'Aucune notification',
    noneHere: 'Rien dans cette catégorie',
    noneHint:
      'Les nouvelles de votre planning, de vos commandes et de vos demandes s’afficheront ici.',
  },
};
