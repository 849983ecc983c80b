export default {
  refusals: {
    invalid: 'Há dados em falta ou incorretos.',
    bad_credentials: 'O utilizador ou a palavra-passe estão errados.',
    unauthenticated:
      'A sua sessão terminou. Entre novamente: o trabalho por enviar fica guardado.',
    not_authorised: 'Conta não autorizada – contacte a sua organização',
    forbidden: 'A sua função não o permite.',
    password_change_required: 'Escolha primeiro a sua palavra-passe.',
    not_found: 'Isto já não existe ou não tem acesso.',
    changed: 'Alguém alterou isto entretanto.',
    too_large: 'É demasiado grande para enviar.',
    unsupported_media_type: 'O servidor não consegue ler dados neste formato.',
    too_many_requests:
      'Demasiadas tentativas. Tente de novo dentro de 15 minutos.',
    server_busy:
      'O servidor está a tratar muitos pedidos da sua organização. Tente de novo daqui a pouco.',
    photo_directory_unwritable:
      'O servidor não consegue escrever na pasta de fotos.',
    list_full:
      'O histórico deste item está cheio e não aceita mais entradas. Crie um novo para continuar.',
    key_reused: 'Já foi enviada outra alteração com esta chave.',
    server_error: 'O servidor teve um problema. Tente de novo daqui a pouco.',
    unavailable: 'O servidor está ocupado. Tente de novo daqui a pouco.',
    unreachable:
      'Não foi possível contactar o servidor. Verifique a ligação e tente de novo.',
    device_failed:
      'O dispositivo não conseguiu guardar. Liberte espaço e tente de novo.',
    set_aside: 'Pôs isto de parte para que o resto fosse enviado.',
    depends: 'Depende de uma alteração anterior que não foi enviada.',
  },
  errorsByField: {
    siteId: {
      required: 'Escolha um local.',
    },
    sectorId: {
      required: 'Escolha um setor.',
    },
    agentId: {
      required: 'Escolha um agente.',
    },
  },
  fieldErrors: {
    required: 'Preencha este campo.',
    invalid: 'Este valor não é válido.',
    too_long: 'Este texto é demasiado longo.',
    too_many: 'Há demasiados.',
    out_of_range: 'Este valor está fora dos limites.',
    not_whole: 'Use um número inteiro.',
    bad_characters: 'Este texto contém um carácter que não pode ser guardado.',
    unknown: 'Esta opção já não está disponível.',
    unknown_field: 'O servidor não conhece este campo.',
    repeated: 'Este valor foi indicado mais de uma vez.',
    taken: 'Já está a ser utilizado.',
    changed: 'Outra pessoa alterou isto.',
    not_editable: 'Isto não pode ser alterado aqui.',
    not_an_email: 'Não é um endereço de e-mail.',
    not_a_time_zone: 'Use um nome de fuso horário como Europe/Lisbon.',
    not_a_lead: 'Escolha um supervisor ou um gestor.',
    not_in_site: 'Este setor pertence a outro local.',
    not_in_team: 'Escolha alguém da sua equipa.',
    last_manager: 'A organização precisa de um gestor ativo.',
    password_too_short: 'Use pelo menos 8 caracteres.',
    wrong_password: 'Não é a sua palavra-passe atual.',
    same_password: 'Escolha uma palavra-passe diferente da anterior.',
    not_a_picture: 'Este ficheiro não é uma imagem legível.',
    not_listed: 'O registo não inclui esta foto.',
    too_many_pixels: 'Esta imagem tem demasiados píxeis.',
    file_too_large: 'Este ficheiro é demasiado grande.',
  },
};
