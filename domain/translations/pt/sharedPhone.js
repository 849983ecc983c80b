export default {
  sharedPhone: {
    share: 'Partilhar este telemóvel',
    switchPerson: 'Mudar de pessoa',
    whoIsWorking: 'Quem está a trabalhar?',
    tapYourName: 'Toque no seu nome',
    notListed: 'O meu nome não está aqui',
    addSomeone: 'Adicionar alguém',
    clockRunning: 'Relógio a contar',
    enterPin: '{{name}}, introduza o seu PIN',
    digitsEntered: 'Algarismos introduzidos: {{entered}} de {{total}}',
    deleteDigit: 'Apagar o último algarismo',
    wrongPin_one: 'PIN errado. Resta {{count}} tentativa.',
    wrongPin_other: 'PIN errado. Restam {{count}} tentativas.',
    usePassword: 'Usar a minha palavra-passe',
    passwordReasons: {
      lead: 'As chefias usam a palavra-passe, o que exige ligação.',
      no_pin:
        'Ainda não tem PIN. Para escolher um, use a sua palavra-passe, com ligação.',
      too_many_failures:
        'Cinco PIN errados. Use a sua palavra-passe, com ligação. O seu trabalho fica guardado.',
      offline_too_long:
        'Este telemóvel está sem ligação há 14 dias. Use a sua palavra-passe, com ligação. O seu trabalho fica guardado.',
    },
    yourPin: 'O seu PIN',
    whyPin:
      'Num telemóvel partilhado, cada pessoa abre o seu trabalho com um PIN, mesmo sem rede.',
    choosePin: '{{name}}, escolha 4 algarismos',
    repeatPin: 'Introduza-os de novo',
    pinsDiffer: 'Os PIN são diferentes. Recomece.',
    backToNames: 'Voltar aos nomes',
    removeFromPhone: 'Remover deste telemóvel',
    removeQuestion: 'Remover {{name}}?',
    removeMessage:
      'As horas e os relatórios desta pessoa serão enviados na mesma. O resto espera que volte a entrar aqui com a palavra-passe.',
    remove: 'Remover',
    notice: 'Tem um aviso no Tidyround.',
    forSomeoneElse: 'Essa notificação é para outra pessoa.',
  },
  refusals: {
    device_full:
      'Este telemóvel já é usado por seis agentes. Um deles tem de terminar sessão primeiro.',
  },
};
