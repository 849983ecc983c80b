export default {
  refusals: {
    invalid: 'Des informations manquent ou sont incorrectes.',
    bad_credentials: 'L’identifiant ou le mot de passe est incorrect.',
    unauthenticated:
      'Votre session a pris fin. Reconnectez-vous : votre travail non envoyé est conservé.',
    not_authorised: 'Compte non autorisé – contactez votre organisation',
    forbidden: 'Votre rôle ne le permet pas.',
    password_change_required: 'Choisissez d’abord votre mot de passe.',
    not_found: 'Cet élément n’existe plus ou ne vous est pas accessible.',
    changed: 'Quelqu’un l’a modifié entre-temps.',
    too_large: 'C’est trop volumineux pour être envoyé.',
    unsupported_media_type:
      'Le serveur ne peut pas lire des données dans ce format.',
    too_many_requests: 'Trop de tentatives. Réessayez dans 15 minutes.',
    server_busy:
      'Le serveur traite beaucoup de demandes de votre organisation. Réessayez dans un instant.',
    photo_directory_unwritable:
      'Le serveur ne peut pas écrire dans son dossier de photos.',
    list_full:
      'L’historique de cet élément est plein et ne peut plus rien recevoir. Créez-en un nouveau pour continuer.',
    key_reused: 'Une autre modification a déjà été envoyée avec cette clé.',
    server_error:
      'Le serveur a rencontré un problème. Réessayez dans un instant.',
    unavailable: 'Le serveur est occupé. Réessayez dans un instant.',
    unreachable:
      'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    device_failed:
      'L’appareil n’a pas pu l’enregistrer. Libérez de l’espace et réessayez.',
    set_aside: 'Vous l’avez mis de côté pour que le reste soit envoyé.',
    depends: 'Il dépend d’une modification précédente non envoyée.',
  },
  errorsByField: {
    siteId: {
      required: 'Choisissez un site.',
    },
    sectorId: {
      required: 'Choisissez un secteur.',
    },
    agentId: {
      required: 'Choisissez un agent.',
    },
  },
  fieldErrors: {
    required: 'Renseignez ce champ.',
    invalid: 'Cette valeur n’est pas valide.',
    too_long: 'Ce texte est trop long.',
    too_many: 'Il y en a trop.',
    out_of_range: 'Cette valeur est hors limites.',
    not_whole: 'Saisissez un nombre entier.',
    bad_characters: 'Ce texte contient un caractère impossible à enregistrer.',
    unknown: 'Ce choix n’est plus disponible.',
    unknown_field: 'Le serveur ne connaît pas ce champ.',
    repeated: 'Cette valeur a été donnée plusieurs fois.',
    taken: 'Cette valeur est déjà utilisée.',
    changed: 'Quelqu’un d’autre l’a modifié.',
    not_editable: 'Ce champ ne peut pas être modifié ici.',
    not_an_email: 'Ce n’est pas une adresse e-mail.',
    not_a_time_zone: 'Utilisez un nom de fuseau horaire comme Europe/Paris.',
    not_a_lead: 'Choisissez un superviseur ou un responsable.',
    not_in_site: 'Ce secteur appartient à un autre site.',
    not_in_team: 'Choisissez quelqu’un de votre équipe.',
    last_manager: 'L’organisation doit garder un responsable actif.',
    password_too_short: 'Utilisez au moins 8 caractères.',
    wrong_password: 'Ce n’est pas votre mot de passe actuel.',
    same_password: 'Choisissez un mot de passe différent de l’ancien.',
    not_a_picture: 'Ce fichier n’est pas une image lisible.',
    not_listed: 'La fiche ne contient pas cette photo.',
    too_many_pixels: 'Cette image a trop de pixels.',
    file_too_large: 'Ce fichier est trop volumineux.',
  },
};
