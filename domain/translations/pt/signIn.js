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
    useNewPassword:
      'A ligação caiu ao guardar a sua palavra-passe. Entre com a nova: o seu trabalho por enviar fica guardado.',
    backToSignIn: 'Voltar ao início de sessão',
    signOut: 'Terminar sessão',
    signOutQuestion: 'Terminar sessão?',
    signOutMessage: 'Vai precisar de ligação para voltar a entrar.',
    unsentFieldWork_one:
      '{{count}} alteração às suas horas ou relatórios está à espera. Segue sozinha quando este dispositivo tiver ligação.',
    unsentFieldWork_other:
      '{{count}} alterações às suas horas e relatórios estão à espera. Seguem sozinhas quando este dispositivo tiver ligação.',
    unsentWork_one:
      '{{count}} alteração não foi enviada. Fica neste dispositivo e segue quando voltar a entrar aqui.',
    unsentWork_other:
      '{{count}} alterações não foram enviadas. Ficam neste dispositivo e seguem quando voltar a entrar aqui.',
    forgot: 'Esqueceu a palavra-passe?',
    askManager:
      'Peça a um gestor que a reponha. Vai receber uma palavra-passe temporária e depois escolher a sua.',
    howCodesWork:
      'Vamos enviar um código para o e-mail ou telemóvel registado na sua organização.',
    sendCode: 'Enviar um código',
    codeMayBeSent:
      'Se esta conta tiver e-mail ou telemóvel, vai receber um código. Se não chegar, fale com um gestor.',
    code: 'Código',
    askAgain: 'Pedir outro código',
    codeSubject: 'O seu código Tidyround',
    codeMessage:
      '{{code}} é o seu código Tidyround para escolher uma nova palavra-passe. É válido por {{minutes}} minutos. Não o dê a ninguém.',
  },
  refusals: {
    slip_used:
      'Esta ficha já foi usada ou substituída. Entre com a sua palavra-passe ou peça uma ficha nova.',
    password_expired:
      'Esta palavra-passe temporária expirou. Peça outra a um gestor.',
  },
  fieldErrors: {
    wrong_code: 'Este código está errado ou já não é válido.',
  },
  slips: {
    scan: 'Ler a minha ficha',
    scanHint: 'Aponte a câmara ao código quadrado da sua ficha de acesso.',
    scanErrors: {
      not_a_slip: 'Este código não é uma ficha de acesso.',
      other_server: 'O endereço desta ficha não pode ser usado aqui.',
    },
    confirmTitle: 'Esta ficha é sua?',
    confirmHint: 'Continue apenas se a recebeu da sua organização.',
    confirm: 'Sim, continuar',
  },
};
