export default {
  quality: {
    scoreOf: 'Pontuação de {{score}} em 100',
    noScore: 'Ainda sem pontuação',
    standard: {
      floors: 'Pavimentos',
      surfaces: 'Secretárias e superfícies',
      washrooms: 'Casas de banho',
      bins: 'Caixotes e resíduos',
      glass: 'Vidros e espelhos',
      dust: 'Pó e teias de aranha',
      supplies: 'Sabão e papel repostos',
      equipment: 'Material arrumado',
    },
  },
  fieldNames: {
    labels: 'Pontos de controlo',
  },
  fieldErrors: {
    has_template: 'Já existe uma lista aqui. Edite essa.',
  },
  notices: {
    quality: {
      new: {
        title: 'Novo controlo de qualidade',
        body: '{{site}} · {{day}}: {{score}} em 100',
      },
      changed: {
        title: 'Pontuação de qualidade corrigida',
        body: '{{site}} · {{day}}: agora {{score}} em 100',
      },
    },
  },
};
