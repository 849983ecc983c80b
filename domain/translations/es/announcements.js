export default {
  menu: {
    Announcements: 'Comunicados',
  },
  fieldNames: {
    translations: 'Traducciones',
  },
  notices: {
    assignment: {
      announced: {
        title: 'Nuevo comunicado',
        body: 'De {{person}}',
      },
      instructionsChanged: {
        title: 'Instrucciones modificadas',
        body: '{{site}}',
      },
      severalInstructions: {
        title: 'Instrucciones modificadas',
        body: '{{count}} cambios en sus centros',
      },
    },
  },
  sync: {
    entities: {
      announcements: 'Comunicado',
      'announcement-reads': 'Comunicado entendido',
      'instruction-reads': 'Instrucciones leídas',
    },
  },
  announcements: {
    announce: 'Comunicar',
    new: 'Nuevo comunicado',
    none: 'Aún no hay comunicados',
    hint: 'Informe a un equipo o a un centro y vea quién lo ha leído.',
    message: 'Mensaje',
    messageHint:
      'Nadie puede responder. Ponga los códigos de acceso en las instrucciones del centro.',
    recipients: 'Destinatarios',
    personCount_one: '{{count}} persona',
    personCount_other: '{{count}} personas',
    everyone: 'Todos',
    ownAgents: 'Todos mis agentes',
    anySite: 'Cualquier centro',
    noRecipients: 'Sin destinatarios',
    noRecipientsHint:
      'Por ahora no llega a nadie. Lo recibirá quien se añada hasta su último día.',
    saved: 'Comunicado guardado',
    heading: '{{addressee}} · de {{author}}',
    understood: 'Entendido',
    until: 'Hasta el {{day}}',
    endedOn: 'Finalizado el {{day}}',
    endedHeading: 'Finalizados',
    readCount: 'Leído por {{readCount}} de {{total}}',
    notRead: 'Sin leer',
    readAt: 'Leído · {{time}}',
    end: 'Finalizar ahora',
    endQuestion: '¿Finalizar este comunicado?',
    endHint: 'Quienes no lo hayan leído ya no lo verán.',
    ended: 'Comunicado finalizado',
  },
  instructions: {
    changed: 'Modificadas',
    removed: 'Este centro ya no tiene instrucciones.',
    outdated: 'Desactualizada',
    outdatedNote:
      'Siga el texto de arriba. La traducción de abajo es anterior y sus códigos pueden ser incorrectos.',
    translationsHint: 'Cada agente lee su idioma o, si no está, el original.',
    removeTranslation: 'Quitar la traducción: {{languageName}}',
    originalChanged: 'El original ha cambiado.',
    stillRight: 'Sigue bien',
    outdatedWarning:
      'Sin actualizar: {{languageNames}}. Sus lectores verán primero el original.',
  },
};
