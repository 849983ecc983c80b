export default {
  refusals: {
    edited_before_sharing:
      'Le contenu a été modifié depuis votre lecture. Relisez-le avant de le partager.',
  },
};
