export default {
  refusals: {
    edited_before_sharing:
      'Foi alterado depois de o ter lido. Leia-o de novo antes de o partilhar.',
  },
};
