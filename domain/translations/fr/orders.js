export default {
  notices: {
    order: {
      new: {
        title: 'Nouvelle commande',
        body: '{{person}} demande des fournitures pour {{site}}.',
      },
      approved: {
        title: 'Commande approuvée',
        body: '{{person}} a approuvé votre commande pour {{site}}.',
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
    },
  },
  refusals: {
    order_approved: 'Cette commande a déjà été approuvée.',
    order_rejected: 'Cette commande a déjà été refusée.',
    order_delivered: 'Cette commande a déjà été livrée.',
  },
  fieldErrors: {
    skipped_step: 'Le statut avance d’une étape à la fois.',
    item_twice: 'Chaque article ne doit figurer qu’une fois.',
  },
};
