/** Returns the address of a site on one line. */
export const formatAddress = ({ addressText }) =>
  addressText.replaceAll('\n', ', ');
