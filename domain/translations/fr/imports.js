export default {
  imports: {
    headings: {
      name: 'Nom, Nom complet, Nom et prénom, Nom prénom, Prénom nom, Prénom et nom, Salarié, Employé, Collaborateur',
      firstName: 'Prénom, Prénoms',
      lastName: 'Nom de famille',
      role: 'Rôle, Profil, Fonction',
      team: 'Équipe',
      staffNumber: 'Matricule, N° matricule, Numéro de matricule, N° salarié',
      phone:
        'Téléphone, Portable, Numéro de téléphone, N° de téléphone, Tél. portable',
      email: 'E-mail, Courriel, Adresse e-mail, Adresse mail',
      login: 'Identifiant, Nom d’utilisateur',
      language: 'Langue',
      site: 'Site, Nom du site, Chantier, Chantiers, Lieu',
      address: 'Adresse, Adresse du site',
      client: 'Client, Nom du client',
      sector: 'Secteur, Zone',
      tasks: 'Tâches, Prestations',
      instructions: 'Consignes, Accès',
      item: 'Article, Articles, Produit, Désignation, Libellé',
      unit: 'Unité, Conditionnement',
      agents: 'Agents, Intervenants, Intervenant, Salariés',
      date: 'Date, Date de début, À partir du',
      start: 'Début, Heure de début, Heure début',
      end: 'Fin, Heure de fin, Heure fin',
      days: 'Jours, Jours de la semaine',
      everyWeeks: 'Intervalle en semaines, Intervalle',
      until: 'Jusqu’au, Date de fin',
      endsNextDay: 'Finit le lendemain, Se termine le lendemain, Lendemain',
    },
    words: {
      agent:
        'agent, agent d’entretien, agente d’entretien, agent de service, agente de service, agent de propreté, agente de propreté',
      supervisor: 'superviseur, superviseuse, chef d’équipe, cheffe d’équipe',
      manager: 'responsable, gérant, gérante',
      en: 'anglais',
      fr: 'français',
      es: 'espagnol',
      pt: 'portugais',
      yes: 'oui, o, vrai',
      no: 'non, faux',
      everyDay: 'tous les jours, quotidien',
      workingDays: 'en semaine, jours ouvrés',
      weekend: 'week-end, le week-end',
      and: 'et, du, le, les, chaque, tous',
      to: 'au, à',
    },
    problems: {
      missing_column: 'Aucune colonne ne porte ce titre.',
      column_twice: 'Deux colonnes portent ce titre. Gardez-en une.',
      extra_cells: 'Cette ligne a plus de cellules que de titres.',
      bad_quotes: 'Un guillemet de cette ligne n’est pas fermé.',
      unknown_role: 'Écrivez agent, superviseur ou responsable.',
      unknown_language: 'Écrivez anglais, français, espagnol ou portugais.',
      not_a_time: 'Écrivez une heure comme 06:30.',
      not_a_date:
        'Écrivez une date comme 15/03/2027, dans le même ordre que les autres.',
      ambiguous_date: 'Le jour et le mois pourraient être inversés.',
      not_weekdays: 'Écrivez des jours comme « lun mer » ou « lun-ven ».',
      not_yes_or_no: 'Écrivez oui ou non.',
      ambiguous:
        'Plusieurs fiches correspondent. Utilisez un matricule, ou renommez-en une dans Administration.',
      person_twice:
        'Une ligne précédente semble désigner la même personne. Donnez à chacune son matricule et son identifiant.',
      two_supervisors:
        'Une ligne précédente donne un autre superviseur à cette équipe, qui n’en a qu’un.',
      contradicts: 'Une ligne précédente du même nom indique autre chose ici.',
      unknown_site: 'Aucun site ne porte ce nom. Importez d’abord vos sites.',
      unknown_sector: 'Ce site n’a aucun secteur de ce nom.',
      unknown_person:
        'Une de ces personnes est inconnue. Vérifiez l’orthographe, ou importez-la d’abord.',
    },
    kinds: {
      people: 'Personnel',
      sites: 'Sites',
      catalogue: 'Catalogue',
      planning: 'Planning',
    },
  },
  fieldErrors: {
    too_many_rows: 'Ce fichier dépasse 10 000 lignes. Divisez-le en plusieurs.',
    too_many_columns:
      'Ce fichier a plus de colonnes qu’un tableur n’en accepte.',
    workbook_too_large:
      'Ce classeur est trop volumineux. Copiez la liste dans un nouveau classeur.',
    not_a_spreadsheet:
      'Ce fichier est illisible. Enregistrez-le en XLSX ou CSV, sans mot de passe.',
    empty_file: 'Ce fichier ne contient aucune ligne.',
  },
};
