export default {
  quality: {
    scoreOf: 'Puntuación de {{score}} sobre 100',
    noScore: 'Aún sin puntuación',
    standard: {
      floors: 'Suelos',
      surfaces: 'Mesas y superficies',
      washrooms: 'Aseos',
      bins: 'Papeleras y residuos',
      glass: 'Cristales y espejos',
      dust: 'Polvo y telarañas',
      supplies: 'Jabón y papel repuestos',
      equipment: 'Material recogido',
    },
  },
  fieldNames: {
    labels: 'Puntos de control',
  },
  fieldErrors: {
    has_template: 'Ya hay una lista aquí. Edite esa.',
  },
  notices: {
    quality: {
      new: {
        title: 'Nuevo control de calidad',
        body: '{{site}} · {{day}}: {{score}} sobre 100',
      },
      changed: {
        title: 'Puntuación de calidad corregida',
        body: '{{site}} · {{day}}: ahora {{score}} sobre 100',
      },
    },
  },
};
