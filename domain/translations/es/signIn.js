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
    backToSignIn: 'Volver al inicio de sesión',
    signOut: 'Cerrar sesión',
    signOutQuestion: '¿Cerrar sesión?',
    signOutMessage: 'Necesitará conexión para volver a entrar.',
    unsentWork_one:
      '{{count}} cambio no se ha enviado. Se queda en este dispositivo y se enviará cuando vuelva a entrar aquí.',
    unsentWork_other:
      '{{count}} cambios no se han enviado. Se quedan en este dispositivo y se enviarán cuando vuelva a entrar aquí.',
  },
};
