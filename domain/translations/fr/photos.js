export default {
  photos: {
    photo: 'Photo',
    take: 'Photo',
    gallery: 'Galerie',
    open: 'Ouvrir la photo {{number}}',
    remove: 'Retirer la photo {{number}}',
    retry: 'Réessayer',
    states: {
      waiting: 'En attente d’envoi',
      uploaded: 'Envoyée',
      missing: 'Fichier perdu',
    },
    openSettings: 'Ouvrir les réglages',
    browserSteps:
      'Touchez l’icône à côté de l’adresse de cette page, ouvrez les autorisations du site et autorisez l’appareil photo.',
    problems: {
      denied:
        'Tidyround n’a pas accès à l’appareil photo ou à vos photos. Autorisez-le dans les réglages, ou enregistrez sans photo.',
      unavailable:
        'L’appareil photo est indisponible. Choisissez une photo dans la galerie.',
      not_a_picture:
        'Un fichier a été ignoré, car ce n’est pas une image lisible.',
      too_many_one:
        'Il y a de la place pour {{count}} photo. Retirez-la pour en ajouter une autre.',
      too_many_other:
        'Il y a de la place pour {{count}} photos. Retirez-en une pour en ajouter une autre.',
    },
    previous: 'Photo précédente',
    next: 'Photo suivante',
    position: '{{number}} sur {{total}}',
    needsConnection:
      'Cette photo n’est pas encore sur cet appareil. Elle s’affichera dès le retour du réseau.',
    notUploaded:
      'Cette photo n’a pas été envoyée depuis l’appareil qui l’a prise.',
  },
};
