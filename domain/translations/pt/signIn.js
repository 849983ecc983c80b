export default {
  signIn: {
    title: 'Iniciar sessão',
    motto: 'Cada local, cada visita, com ou sem rede.',
    accountsAreProvided: 'A sua organização fornece-lhe a conta.',
    password: 'Palavra-passe',
    choosePassword: 'Escolha a sua palavra-passe',
    choosePasswordWhy:
      'A que recebeu é temporária. Escolha uma que mais ninguém conheça.',
    newPassword: 'Nova palavra-passe',
    passwordRule: '8 caracteres ou mais',
    savePassword: 'Guardar a palavra-passe',
    backToSignIn: 'Voltar ao início de sessão',
    signOut: 'Terminar sessão',
    signOutQuestion: 'Terminar sessão?',
    signOutMessage: 'Vai precisar de ligação para voltar a entrar.',
    unsentWork_one:
      '{{count}} alteração não foi enviada. Fica neste dispositivo e segue quando voltar a entrar aqui.',
    unsentWork_other:
      '{{count}} alterações não foram enviadas. Ficam neste dispositivo e seguem quando voltar a entrar aqui.',
  },
};
