export default {
  presence: {
    scanToStart: 'Scanner pour démarrer',
    scanTitle: 'Scanner l’étiquette',
    scanHint: 'Visez l’étiquette du site.',
    scanAnd: {
      complete: 'Scanner et terminer',
      finish: 'Scanner et finir',
    },
    withoutScan: {
      start: 'Démarrer sans scanner',
      complete: 'Terminer sans scanner',
      finish: 'Finir sans scanner',
    },
    typeCode: 'Saisir le code',
    code: 'Code du site',
    codeHint: 'Les 10 caractères sous le QR code.',
    notALabel: 'Ce n’est pas l’étiquette d’un de vos sites.',
    otherSite: 'C’est l’étiquette du site {{name}}.',
    nothingToScan: 'Il n’y a rien à scanner pour cette intervention.',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
    cameraErrors: {
      denied: 'Tidyround n’est pas autorisé à utiliser l’appareil photo.',
      unavailable: 'L’appareil photo n’est pas disponible.',
    },
    kinds: {
      scanned: 'Scanné',
      declared: 'Déclaré',
      entered: 'Saisi par le bureau',
    },
    labels: {
      title: 'Étiquettes des sites',
      action: 'Étiquette',
      explanation:
        'Affichez l’étiquette sur le site. Les agents la scannent pour prouver leur présence. Aucune position ni photo n’est prise.',
      howTo: 'Scannez ou saisissez le code dans Tidyround.',
      print_one: 'Imprimer l’étiquette',
      print_other: 'Imprimer {{count}} étiquettes',
      several: 'Étiquettes de plusieurs sites',
      replace: 'Remplacer le code',
      replaceAndPrint: 'Remplacer et imprimer',
      replaceWarning:
        'L’ancienne étiquette ne compte plus dès maintenant. Affichez la nouvelle à sa place.',
      allSites: 'Tous les sites',
      noCodeYet: 'Pas encore de code',
      noSites: 'Ajoutez un site pour imprimer son étiquette.',
    },
  },
  hours: { flags: { not_scanned: 'Non scanné' } },
  fieldErrors: {
    wrong_site_code:
      'Ce n’est pas le code de ce site. Vérifiez chaque caractère.',
    no_site_code: 'Un site n’a pas encore de code.',
  },
};
