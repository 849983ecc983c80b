export default {
  erasure: {
    formerName: 'Ancien salarié',
    how: 'Vous faites la demande, puis un responsable de votre organisation efface vos données. Votre compte fonctionne jusque-là.',
    ask: 'Demander la suppression',
    askTitle: 'Demander la suppression de vos données ?',
    askWarning:
      'Une fois la demande traitée, vous ne pourrez plus vous connecter. C’est irréversible.',
    send: 'Envoyer la demande',
    asked: 'Suppression demandée',
    awaitsManager: 'En attente d’un responsable',
    askedOn: 'Demandée le {{day}}',
    goes: {
      title: 'Ce qui est effacé',
      identity: 'Nom, identifiant, téléphone et e-mail',
      signIns:
        'Mot de passe, connexions, appareils, préférences et notifications',
      requests: 'Le texte et les photos des demandes',
      appointments: 'Les notes et conclusions des rendez-vous',
      mentions:
        'Ces informations, partout où quelqu’un les a écrites en entier',
    },
    stays: {
      title: 'Ce qui reste, sous « Ancien salarié »',
      visits: 'Les passages, et les heures avec le matricule',
      work: 'Les rapports, contrôles qualité et commandes',
    },
    erasedText: 'Texte effacé',
    confirmTitle: 'Effacer les données de {{name}} ?',
    confirmWarning:
      'C’est irréversible. Le travail que son téléphone n’a pas encore envoyé n’arrivera jamais.',
    noStaffNumber:
      'Cette personne n’a pas de matricule. S’il reste des heures à lui payer, donnez-lui-en un d’abord\u00a0: rien d’autre ne les identifiera.',
    confirm: 'Effacer définitivement',
    done: 'Données effacées',
    title: 'Mes données',
    pendingCount_one: '{{count}} demande de suppression',
    pendingCount_other: '{{count}} demandes de suppression',
  },
  refusals: {
    erased:
      'Les données de cette personne ont été effacées : plus rien n’est modifiable.',
    last_manager:
      'Le dernier responsable actif ne peut pas être effacé. Nommez d’abord un autre responsable.',
  },
  fieldErrors: {
    erased: 'Les données de cette personne sont déjà effacées.',
    team_archived: 'Cette équipe est archivée.',
    too_common: 'Trop de fiches contiennent ce texte. Ajoutez un mot.',
  },
  notices: {
    request: {
      deletionAsked: {
        title: 'Suppression de données demandée',
        body: 'Pour {{person}}. À traiter dans Administration.',
      },
      deletionWithdrawn: {
        title: 'Demande de suppression retirée',
        body: 'Les données de {{person}} sont conservées.',
      },
    },
  },
  setup: {
    title: 'Préparez votre organisation',
    progress: 'Étapes terminées : {{done}} sur {{total}}',
    people: {
      title: 'Ajoutez votre personnel',
      hint: 'Chacun reçoit une fiche de connexion',
    },
    sites: {
      title: 'Ajoutez vos sites',
      hint: 'Avec leurs clients et leurs secteurs',
    },
    catalogue: {
      title: 'Listez vos fournitures',
      hint: 'Ce que les agents peuvent commander',
    },
    planning: {
      title: 'Planifiez la première semaine',
      hint: 'Qui intervient où, et quand',
    },
  },
  slips: {
    title_one: 'Fiche de connexion',
    title_other: 'Fiches de connexion',
    address: 'Adresse',
    login: 'Identifiant',
    password: 'Mot de passe provisoire',
    howTo:
      'Sous 7 jours, ouvrez l’application Tidyround ou cette adresse, et touchez « Scanner ma fiche ».',
    print_one: 'Imprimer ou partager',
    print_other: 'Imprimer ou partager',
    shownOnce_one:
      'Ce mot de passe n’est disponible que maintenant. Il est valable 7 jours.',
    shownOnce_other:
      'Ces mots de passe ne sont disponibles que maintenant. Ils sont valables 7 jours.',
    resetTitle_one: 'Nouveau mot de passe pour {{name}} ?',
    resetTitle_other: 'Nouveaux mots de passe pour {{count}} personnes ?',
    resetWarning_one:
      'L’ancien ne fonctionne plus et la personne est déconnectée partout. Son travail non envoyé est conservé.',
    resetWarning_other: 'Les fiches remises auparavant ne fonctionnent plus.',
    reset: 'Réinitialiser',
    renew: 'Refaire',
    lost: 'Fiches perdues ou expirées ?',
  },
  admin: {
    saved: 'Enregistré',
    rename: 'Renommer l’organisation',
    renameHint: 'Il figure en tête des PDF et des fiches de connexion.',
    timeZone: 'Fuseau horaire : {{zone}}',
    groups: {
      staff: 'Effectif',
      work: 'Activité',
      data: 'Données',
    },
    addOrImport: 'Ajoutez-les un par un, ou importez un tableau.',
    archiveHint:
      'Désactivez pour archiver. Il n’est plus proposé dans les formulaires ; l’historique et ce qui est déjà prévu restent.',
    onePerLine: 'Une entrée par ligne',
    lineCount_one: '{{count}} ligne',
    lineCount_other: '{{count}} lignes',
    views: {
      active: 'Actifs',
      archived: 'Archivés',
      invited: 'Invités',
      disabled: 'Désactivés',
      pending: 'En attente',
      done: 'Traitées',
    },
    states: {
      active: 'Actif',
      invited: 'Invité',
      noRole: 'Sans rôle',
      disabled: 'Désactivé',
      erased: 'Effacé',
      archived: 'Archivé',
      pending: 'En attente',
      done: 'Traitée',
    },
    people: {
      title: 'Personnel',
      summary: 'Invitations, rôles et mots de passe',
      one: 'Personne',
      new: 'Inviter une personne',
      none: 'Personne pour l’instant',
      invite: 'Inviter',
      loginHint: 'Laissez vide pour le créer à partir du nom.',
      lastContact: 'Dernier contact',
      never: 'Jamais',
      noTeam: 'Sans équipe',
      lastManager:
        'C’est le seul responsable actif : ce compte ne peut être ni désactivé ni effacé.',
      askedForDeletion:
        'Une demande de suppression de ses données est en attente.',
      disableTitle: 'Désactiver {{name}} ?',
      disableWarning:
        'Cette personne est déconnectée et ses prochains passages sont à remplacer. Vous pouvez réactiver le compte à tout moment.',
      sharesNumber: 'Même matricule',
      sharesNumberWith:
        '{{name}} a le même matricule. Modifiez l’un des deux pour que la paie les distingue.',
    },
    actions: {
      reset: {
        title: 'Réinitialiser le mot de passe',
        hint: 'Crée une nouvelle fiche de connexion',
      },
      disable: {
        title: 'Désactiver le compte',
        hint: 'Bloque la connexion et conserve tout',
      },
      enable: {
        title: 'Réactiver le compte',
        hint: 'Autorise de nouveau la connexion',
      },
      erase: {
        title: 'Effacer les données personnelles',
        hint: 'Pour un départ définitif',
      },
    },
    roleHints: {
      agent: 'Voit et réalise son propre travail.',
      supervisor: 'Encadre les équipes que vous lui confiez dans Équipes.',
      manager: 'Voit et gère toute l’organisation.',
      none: 'Ne peut pas se connecter sans rôle.',
    },
    teams: {
      title: 'Équipes',
      summary: 'Les superviseurs et leurs agents',
      one: 'Équipe',
      new: 'Nouvelle équipe',
      none: 'Aucune équipe pour l’instant',
      unled: 'Sans superviseur',
      agentCount_one: '{{count}} agent',
      agentCount_other: '{{count}} agents',
      supervisorHint:
        'À défaut, les commandes et demandes de l’équipe vont aux responsables.',
      agentsHint: 'Ajouter un agent le retire de son autre équipe.',
      archivedWithAgents:
        'Ses agents restent dans cette équipe tant que vous ne les déplacez pas.',
    },
    sites: {
      title: 'Sites',
      summary: 'Clients, secteurs, tâches et accès',
      one: 'Site',
      new: 'Nouveau site',
      none: 'Aucun site pour l’instant',
      instructionsHint:
        'Codes, clés, alarme. Les agents ne les voient que s’ils ont du travail ici.',
    },
    sectors: {
      title: 'Secteurs',
      new: 'Nouveau secteur',
      count_one: '{{count}} secteur',
      count_other: '{{count}} secteurs',
      taskCount_one: '{{count}} tâche',
      taskCount_other: '{{count}} tâches',
      noTasks: 'Aucune tâche',
      tasksHint: 'Ce que les agents cochent à chaque passage',
    },
    catalogue: {
      title: 'Fournitures',
      summary: 'Ce que les agents peuvent commander',
      one: 'Article',
      new: 'Nouvel article',
      none: 'Le catalogue est vide',
      unitHint: 'Son conditionnement : rouleau, boîte, bidon de 5 L…',
    },
    checklists: {
      title: 'Grilles de contrôle',
      summary: 'Ce que note un contrôle qualité',
      one: 'Grille',
      default: 'Grille par défaut',
      usesDefault: 'Utilise la grille par défaut',
      useDefault: 'Utiliser la grille par défaut',
      deleteWarning:
        'La grille propre à ce site est supprimée. Les contrôles passés ne changent pas.',
      delete: 'Supprimer la grille',
      effect:
        'Les nouveaux contrôles partent de ces points. Les anciens gardent les leurs.',
      itemCount_one: '{{count}} point',
      itemCount_other: '{{count}} points',
    },
    deletions: {
      title: 'Suppressions',
      summary: 'Effacez les données sur demande ou après un départ',
      one: 'Départ',
      new: 'Effacer après un départ',
      none: 'Aucune demande en attente',
    },
    duplicateName: '« {{name}} » existe déjà.',
    duplicateArchivedName: '« {{name}} » existe déjà dans les archives.',
  },
  fieldNames: {
    displayName: 'Nom complet',
    role: 'Rôle',
    staffNumber: 'Matricule',
    phone: 'Téléphone',
    email: 'E-mail',
    active: 'En service',
    supervisorId: 'Superviseur',
    clientName: 'Client',
    addressText: 'Adresse',
    tasks: 'Liste des tâches',
    unit: 'Unité',
  },
  errorsByField: {
    staffNumber: {
      taken:
        'Quelqu’un a déjà ce matricule. Les zéros en tête ne comptent pas.',
    },
  },
  mentions: {
    title: 'Autres mentions',
    summary: 'Retirer le prénom ou le surnom d’une personne effacée',
    hint: 'L’effacement remplace le nom complet, l’identifiant, l’e-mail et le téléphone. Cherchez ici ce qui désigne encore la personne, historiques compris.',
    word: 'Prénom, surnom ou autres mots',
    none: 'Aucune fiche ne contient ces mots',
    choose: 'Cochez celles qui la concernent',
    replaceIn_one: 'Remplacer dans {{count}} fiche',
    replaceIn_other: 'Remplacer dans {{count}} fiches',
    confirmTitle: 'Remplacer « {{text}} » ?',
    confirmMessage:
      'Ce texte devient « $t(erasure.formerName) » dans les fiches cochées et leur historique. C’est irréversible.',
    replace: 'Remplacer définitivement',
    replaced_one: 'Remplacé dans {{count}} fiche',
    replaced_other: 'Remplacé dans {{count}} fiches',
  },
};
