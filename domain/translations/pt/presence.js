export default {
  presence: {
    scanToStart: 'Ler para iniciar',
    scanTitle: 'Ler a etiqueta',
    scanHint: 'Aponte a câmara para a etiqueta.',
    scanAnd: {
      complete: 'Ler e concluir',
      finish: 'Ler e fechar',
    },
    withoutScan: {
      start: 'Iniciar sem ler',
      complete: 'Concluir sem ler',
      finish: 'Fechar sem ler',
    },
    typeCode: 'Escrever o código',
    code: 'Código do local',
    codeHint: 'Os 10 caracteres por baixo do código QR.',
    notALabel: 'Não é a etiqueta de nenhum dos seus locais.',
    otherSite: 'É a etiqueta de {{name}}.',
    nothingToScan: 'Agora não há nada para ler neste trabalho.',
    torchOn: 'Ligar a lanterna',
    torchOff: 'Desligar a lanterna',
    cameraErrors: {
      denied: 'O Tidyround não tem permissão para usar a câmara.',
      unavailable: 'A câmara não está disponível.',
    },
    kinds: {
      scanned: 'Etiqueta lida',
      declared: 'Declarado',
      entered: 'Registado pelo escritório',
    },
    labels: {
      title: 'Etiquetas dos locais',
      action: 'Etiqueta',
      explanation:
        'Afixe a etiqueta no local. Os agentes leem-na para comprovar a sua presença. Não é recolhida a localização nem qualquer foto.',
      howTo: 'Leia ou escreva o código no Tidyround.',
      print_one: 'Imprimir a etiqueta',
      print_other: 'Imprimir {{count}} etiquetas',
      several: 'Etiquetas de vários locais',
      replace: 'Substituir o código',
      replaceAndPrint: 'Substituir e imprimir',
      replaceWarning:
        'A etiqueta anterior deixa de contar agora. Afixe a nova no seu lugar.',
      allSites: 'Todos os locais',
      noCodeYet: 'Ainda sem código',
      noSites: 'Adicione um local para imprimir a sua etiqueta.',
    },
  },
  hours: { flags: { not_scanned: 'Etiqueta não lida' } },
  fieldErrors: {
    wrong_site_code: 'Não é o código deste local. Verifique cada carácter.',
    no_site_code: 'Um local ainda não tem código.',
  },
};
