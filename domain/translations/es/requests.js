export default {
  requests: {
    types: {
      absence: 'Ausencia',
      equipment: 'Equipamiento',
      incident: 'Incidencia',
      other: 'Otro',
    },
  },
  notices: {
    request: {
      new: {
        title: 'Nueva solicitud',
        body: '{{person}} · $t(requests.types.{{type}})',
      },
      filed: {
        title: 'Solicitud presentada en su nombre',
        body: '{{person}} ha presentado una solicitud en su nombre.',
      },
      markedAbsent: {
        title: 'Ausencia registrada',
        body: '{{person}} ha registrado su ausencia.',
      },
      absent: {
        title: 'Ausencia en su equipo',
        body: 'Se ha registrado una ausencia de {{person}}.',
      },
      in_progress: {
        title: 'Solicitud en curso',
        body: '{{person}} está tramitando su solicitud.',
      },
      resolved: {
        title: 'Solicitud resuelta',
        body: '{{person}} ha resuelto su solicitud.',
      },
      closed: {
        title: 'Solicitud cerrada',
        body: '{{person}} ha cerrado su solicitud.',
      },
      accepted: {
        title: 'Ausencia aceptada',
        body: '{{person}} ha aceptado su ausencia.',
      },
      refused: {
        title: 'Ausencia denegada',
        body: '{{person}} ha denegado su ausencia.',
      },
      changed: {
        title: 'Solicitud modificada',
        body: '{{person}} ha modificado su solicitud.',
      },
      comment: {
        title: 'Nuevo comentario',
        body: '{{person}} ha comentado una solicitud.',
      },
      assigned: {
        title: 'Se le ha asignado una solicitud',
        body: '{{person}} le pide que tramite una solicitud.',
      },
    },
  },
  fieldErrors: {
    over_a_year: 'Una ausencia dura un año como máximo.',
    cannot_process: 'Elija al supervisor de esta persona o a un responsable.',
  },
};
