export default {
  menu: {
    Sites: 'Sites',
    People: 'Personnel',
  },
  dateStyles: {
    monthName: 'MMMM',
  },
  pages: {
    tabs: {
      overview: 'Aperçu',
      history: 'Historique',
      instructions: 'Consignes',
      setup: 'Réglages',
      account: 'Fiche',
    },
    visitsIn: 'Passages en {{month}}',
    lastCheck: 'Dernier contrôle',
    noChecks: 'Aucun contrôle récent',
    schedule: 'Prestations',
    noSchedule: 'Rien n’est prévu ici. Ajoutez une affectation pour commencer.',
    perWeek: '{{time}} par semaine',
    crew: 'Agents du site',
    editInstructions: 'Modifier les consignes',
    noInstructions: 'Pas encore de consignes.',
    workedOf: 'Travaillé, sur {{time}} au planning',
    absence: 'Absence',
    absences: 'Absences',
    noAbsences: 'Aucune absence récente ou à venir.',
    appointment: 'Rendez-vous',
    noAppointments: 'Aucun rendez-vous récent ou à venir.',
    otherTeam:
      'Cette personne n’est pas dans vos équipes. Seul son encadrement voit sa semaine.',
    search: 'Rechercher personne, site ou client',
    searchHint: 'Saisissez un nom, un client, une adresse ou un matricule.',
  },
};
