export default {
  sharedPhone: {
    share: 'Compartir este teléfono',
    switchPerson: 'Cambiar de persona',
    whoIsWorking: '¿Quién trabaja?',
    tapYourName: 'Toque su nombre',
    notListed: 'Mi nombre no está',
    addSomeone: 'Añadir a alguien',
    clockRunning: 'Reloj en marcha',
    enterPin: '{{name}}, introduzca su PIN',
    digitsEntered: 'Cifras introducidas: {{entered}} de {{total}}',
    deleteDigit: 'Borrar la última cifra',
    wrongPin_one: 'PIN incorrecto. Queda {{count}} intento.',
    wrongPin_other: 'PIN incorrecto. Quedan {{count}} intentos.',
    usePassword: 'Usar mi contraseña',
    passwordReasons: {
      lead: 'Los responsables usan su contraseña, y para ello hace falta conexión.',
      no_pin:
        'Aún no tiene PIN. Para elegir uno, use su contraseña, con conexión.',
      too_many_failures:
        'Cinco PIN incorrectos. Use su contraseña, con conexión. Su trabajo se conserva.',
      offline_too_long:
        'Este teléfono lleva 14 días sin conexión. Conéctelo y use su contraseña. Su trabajo se conserva.',
    },
    yourPin: 'Su PIN',
    whyPin:
      'En un teléfono compartido, cada persona abre su trabajo con un PIN, incluso sin cobertura.',
    choosePin: '{{name}}, elija 4 cifras',
    repeatPin: 'Introdúzcalas de nuevo',
    pinsDiffer: 'Los PIN no coinciden. Empiece de nuevo.',
    backToNames: 'Volver a los nombres',
    removeFromPhone: 'Quitar de este teléfono',
    removeQuestion: '¿Quitar a {{name}}?',
    removeMessage:
      'Sus horas y sus informes se enviarán igualmente. Lo demás esperará a que vuelva a entrar aquí con su contraseña.',
    remove: 'Quitar',
    notice: 'Tiene un aviso en Tidyround.',
    forSomeoneElse: 'Esa notificación es para otra persona.',
  },
  refusals: {
    device_full:
      'Ya usan este teléfono seis agentes. Uno de ellos debe cerrar sesión antes.',
  },
};
