export default {
  fieldErrors: {
    holiday_exists: 'Ce jour est déjà férié.',
  },
  notices: {
    assignment: {
      siteClosed: {
        title: 'Site fermé',
        body_one: 'Pas de passage à {{site}} le {{day}}.',
        body_other:
          '{{count}} de vos passages n’auront pas lieu. Le premier : {{site}}, {{day}}.',
      },
      siteReopened: {
        title: 'Site rouvert',
        body_one: 'Votre passage à {{site}} le {{day}} est rétabli.',
        body_other:
          '{{count}} de vos passages sont rétablis. Le premier : {{site}}, {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      closures: 'Fermeture',
      holidays: 'Jour férié',
    },
  },
  admin: {
    groups: {
      calendar: 'Calendrier',
    },
    closures: {
      title: 'Fermetures',
      summary: 'Les jours où un site est fermé',
    },
    holidays: {
      title: 'Jours fériés',
      summary: 'La liste, et les sites qui ferment',
    },
  },
  fieldNames: {
    siteIds: 'Sites',
    closedOnHolidays: 'Fermé les jours fériés',
  },
  errorsByField: {
    siteIds: {
      required: 'Choisissez au moins un site.',
    },
  },
  closures: {
    new: 'Nouvelle fermeture',
    save: 'Enregistrer',
    saved: 'Fermeture enregistrée',
    none: 'Aucune fermeture prévue',
    hint: 'Un jour de fermeture, les passages hebdomadaires n’ont pas lieu et les mensuels attendent une nouvelle date.',
    past: 'Passé',
    siteCount_one: '{{count}} site',
    siteCount_other: '{{count}} sites',
    reasons: {
      annual: 'Fermeture annuelle',
      works: 'Travaux',
      school: 'Vacances scolaires',
    },
    effects: {
      closed_one: '{{count}} passage hebdomadaire n’aura pas lieu.',
      closed_other: '{{count}} passages hebdomadaires n’auront pas lieu.',
      to_reschedule_one: '{{count}} passage mensuel sera à replanifier.',
      to_reschedule_other: '{{count}} passages mensuels seront à replanifier.',
      standing_one:
        '{{count}} passage ponctuel ou déplacé reste prévu ces jours-là.',
      standing_other:
        '{{count}} passages ponctuels ou déplacés restent prévus ces jours-là.',
    },
    delete: 'Supprimer',
    deleted: 'Suppression enregistrée',
    deleteQuestion: 'Supprimer cette fermeture ?',
    deleteHint:
      'Ses passages sont rétablis. Ceux qui sont passés sans être faits comptent comme manqués.',
    closedOn: 'Le site est fermé le {{day}} ({{reason}}).',
    visitClosed: 'Le site est fermé ({{reason}}) : il n’y a pas de passage.',
    visitOwed:
      'Le site est fermé ({{reason}}). Ce passage attend une nouvelle date.',
    visitStands:
      'Le site est fermé ce jour-là ({{reason}}), mais ce passage est maintenu.',
    reschedule: 'Choisir une nouvelle date',
    archiveHint:
      'Désactivez pour archiver. Ses séries prennent fin et il n’est plus proposé. Son historique et ses passages ponctuels restent.',
    archiveWarning_one:
      'L’archivage met fin aujourd’hui à {{count}} série sur ce site.',
    archiveWarning_other:
      'L’archivage met fin aujourd’hui à {{count}} séries sur ce site.',
    archiveEndsTerms: 'Ses conditions prendront fin le {{day}}.',
  },
  holidays: {
    new: 'Nouveau jour férié',
    none: 'Aucun jour férié à venir dans la liste',
    add: 'Ajouter',
    addCount_one: 'Ajouter {{count}} jour férié',
    addCount_other: 'Ajouter {{count}} jours fériés',
    fill: 'Remplir par pays',
    fillHint: 'Choisissez un pays pour ajouter une année de jours fériés.',
    country: 'Pays',
    region: 'Région',
    wholeCountry: 'Tout le pays',
    year: 'Année',
    listed: 'Dans la liste',
    credit: 'Dates du projet date-holidays, CC BY-SA 3.0',
    closingSites: 'Sites qui ferment',
    closingCount:
      '{{closing}} sur {{total}}. Les autres travaillent les jours fériés.',
    deleteQuestion: 'Supprimer ce jour férié ?',
    deleteHint:
      'Il devient un jour ordinaire, pour les passages comme pour les heures.',
  },
};
