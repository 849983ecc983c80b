export default {
  refusals: {
    edited_before_sharing:
      'It was edited after you read it. Read it again, then share it.',
  },
};
