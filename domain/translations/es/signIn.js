export default {
  signIn: {
    title: 'Iniciar sesión',
    motto: 'Cada centro, cada visita, con o sin cobertura.',
    accountsAreProvided: 'Su organización le facilita la cuenta.',
    password: 'Contraseña',
    choosePassword: 'Elija su contraseña',
    choosePasswordWhy:
      'La que le dieron es temporal. Elija una que solo usted conozca.',
    newPassword: 'Nueva contraseña',
    passwordRule: '8 caracteres o más',
    savePassword: 'Guardar la contraseña',
    useNewPassword:
      'La conexión se cortó al guardar su contraseña. Entre con la nueva: su trabajo sin enviar se conserva.',
    backToSignIn: 'Volver al inicio de sesión',
    signOut: 'Cerrar sesión',
    signOutQuestion: '¿Cerrar sesión?',
    signOutMessage: 'Necesitará conexión para volver a entrar.',
    unsentFieldWork_one:
      '{{count}} cambio de sus horas o informes está pendiente. Se enviará solo cuando este dispositivo tenga conexión.',
    unsentFieldWork_other:
      '{{count}} cambios de sus horas e informes están pendientes. Se enviarán solos cuando este dispositivo tenga conexión.',
    unsentWork_one:
      '{{count}} cambio no se ha enviado. Se queda en este dispositivo y se enviará cuando vuelva a entrar aquí.',
    unsentWork_other:
      '{{count}} cambios no se han enviado. Se quedan en este dispositivo y se enviarán cuando vuelva a entrar aquí.',
    forgot: '¿Olvidó su contraseña?',
    askManager:
      'Pida a un gerente que la restablezca. Recibirá una contraseña temporal y después elegirá la suya.',
    howCodesWork:
      'Enviaremos un código al correo o al teléfono que su organización tiene registrado.',
    sendCode: 'Enviar un código',
    codeMayBeSent:
      'Si esta cuenta tiene correo o teléfono, hay un código en camino. Si no llega, diríjase a un gerente.',
    code: 'Código',
    askAgain: 'Pedir otro código',
    codeSubject: 'Su código de Tidyround',
    codeMessage:
      '{{code}} es su código de Tidyround para elegir una nueva contraseña. Es válido {{minutes}} minutos. No se lo dé a nadie.',
  },
  refusals: {
    slip_used:
      'Esta ficha ya se ha usado o sustituido. Entre con su contraseña o pida una ficha nueva.',
    password_expired:
      'Esta contraseña temporal ha caducado. Pida otra a un gerente.',
  },
  fieldErrors: {
    wrong_code: 'Este código es incorrecto o ya no es válido.',
  },
  slips: {
    scan: 'Escanear mi ficha',
    scanHint: 'Apunte con la cámara al código cuadrado de su ficha de acceso.',
    scanErrors: {
      not_a_slip: 'Este código no es una ficha de acceso.',
      other_server: 'La dirección de esta ficha no se puede usar aquí.',
    },
    confirmTitle: '¿Es esta su ficha?',
    confirmHint: 'Continúe solo si se la ha dado su organización.',
    confirm: 'Sí, continuar',
  },
};
