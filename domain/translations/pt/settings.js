export default {
  settings: {
    display: 'Apresentação',
    account: 'Conta',
    themes: {
      system: 'Igual ao dispositivo',
      light: 'Claro',
      dark: 'Escuro',
    },
    widgetsShown: '{{shown}} de {{total}}',
    widgetsHint:
      'Assinale o que o início mostra e ordene com as setas. Aplica-se a todos os seus dispositivos.',
    moveUp: 'Subir: {{title}}',
    moveDown: 'Descer: {{title}}',
    restoreWidgets: 'Repor o início original',
    pinsHint:
      'Os itens afixados aparecem no início e no topo do menu Mais no telemóvel.',
    notificationsHint:
      'Não recebe nada de uma categoria desativada, em nenhum dispositivo.',
    changePassword: 'Alterar a palavra-passe',
    currentPassword: 'Palavra-passe atual',
    passwordChanged: 'Palavra-passe alterada',
    otherDevicesSignOut:
      'A sessão continua aberta aqui. Os seus outros dispositivos vão pedir a nova palavra-passe.',
    about: 'Sobre',
    organization: 'Organização',
    signedInAs: 'Utilizador',
    timeZone: 'Fuso horário da agenda',
    server: 'Servidor',
    privacyPolicy: 'Política de privacidade',
    missingPermission: {
      notifications:
        'Este telemóvel bloqueia as notificações da aplicação. Não recebe avisos nem lembretes.',
      alarms:
        'Os lembretes podem atrasar-se até uma hora. Permita «Alarmes e lembretes» para os receber a horas.',
    },
    whoHoldsData:
      'A sua organização guarda os seus dados neste servidor. Para dúvidas ou ajuda, fale com um gestor.',
  },
  fieldNames: {
    theme: 'Aspeto',
    dashboardWidgets: 'Widgets do início',
    sidebarPins: 'Itens afixados',
    notifyCategories: 'Notificações',
  },
};
