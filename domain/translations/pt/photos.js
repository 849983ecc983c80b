export default {
  photos: {
    photo: 'Foto',
    take: 'Tirar foto',
    gallery: 'Galeria',
    open: 'Abrir a foto {{number}}',
    remove: 'Remover a foto {{number}}',
    retry: 'Repetir',
    states: {
      waiting: 'A aguardar envio',
      uploaded: 'Enviada',
      missing: 'Ficheiro perdido',
    },
    openSettings: 'Abrir as definições',
    browserSteps:
      'Toque no ícone junto ao endereço desta página, abra as permissões do site e permita a câmara.',
    problems: {
      denied:
        'O Tidyround não tem permissão para usar a câmara ou as suas fotos. Permita nas definições ou guarde sem fotos.',
      unavailable: 'A câmara não está disponível. Escolha uma foto da galeria.',
      not_a_picture:
        'Um ficheiro foi ignorado porque não é uma imagem legível.',
      too_many_one: 'Só cabe {{count}} foto. Remova-a para juntar outra.',
      too_many_other: 'Cabem {{count}} fotos. Remova uma para juntar outra.',
    },
    previous: 'Foto anterior',
    next: 'Foto seguinte',
    position: '{{number}} de {{total}}',
    needsConnection:
      'Esta foto ainda não está neste dispositivo. Aparecerá quando houver ligação.',
    notUploaded: 'Esta foto não foi enviada pelo dispositivo que a tirou.',
  },
};
