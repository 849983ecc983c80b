export default {
  menu: {
    Announcements: 'Comunicados',
  },
  fieldNames: {
    translations: 'Traduções',
  },
  notices: {
    assignment: {
      announced: {
        title: 'Novo comunicado',
        body: 'De {{person}}',
      },
      instructionsChanged: {
        title: 'Instruções alteradas',
        body: '{{site}}',
      },
      severalInstructions: {
        title: 'Instruções alteradas',
        body: '{{count}} alterações nos seus locais',
      },
    },
  },
  sync: {
    entities: {
      announcements: 'Comunicado',
      'announcement-reads': 'Comunicado entendido',
      'instruction-reads': 'Instruções lidas',
    },
  },
  announcements: {
    announce: 'Comunicar',
    new: 'Novo comunicado',
    none: 'Ainda não há comunicados',
    hint: 'Informe uma equipa ou um local e veja quem leu.',
    message: 'Mensagem',
    messageHint:
      'Ninguém pode responder. Ponha os códigos de acesso nas instruções do local.',
    recipients: 'Destinatários',
    personCount_one: '{{count}} pessoa',
    personCount_other: '{{count}} pessoas',
    everyone: 'Todos',
    ownAgents: 'Todos os meus agentes',
    anySite: 'Qualquer local',
    noRecipients: 'Sem destinatários',
    noRecipientsHint:
      'Por agora não chega a ninguém. Quem for adicionado até ao último dia vai recebê-lo.',
    saved: 'Comunicado guardado',
    heading: '{{addressee}} · de {{author}}',
    understood: 'Entendido',
    until: 'Até {{day}}',
    endedOn: 'Terminado: {{day}}',
    endedHeading: 'Terminados',
    readCount: 'Lido por {{readCount}} de {{total}}',
    notRead: 'Por ler',
    readAt: 'Lido · {{time}}',
    end: 'Terminar agora',
    endQuestion: 'Terminar este comunicado?',
    endHint: 'Quem ainda não o leu deixa de o ver.',
    ended: 'Comunicado terminado',
  },
  instructions: {
    changed: 'Alteradas',
    removed: 'Este local já não tem instruções.',
    outdated: 'Desatualizada',
    outdatedNote:
      'Siga o texto acima. A tradução abaixo é mais antiga e os seus códigos podem estar errados.',
    translationsHint:
      'Cada agente lê o seu idioma ou, se não existir, o original.',
    removeTranslation: 'Remover a tradução: {{languageName}}',
    originalChanged: 'O original mudou.',
    stillRight: 'Está certa',
    outdatedWarning:
      'Por atualizar: {{languageNames}}. Os leitores verão primeiro o original.',
  },
};
