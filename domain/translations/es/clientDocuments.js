export default {
  refusals: {
    edited_before_sharing:
      'Se modificó después de que lo leyeras. Vuelve a leerlo antes de compartirlo.',
  },
};
