import encodeQR from 'qr';

/** Draws `text` as a square QR code of `size` points, its quiet zone included. */
export const drawQrCode = ({ doc }, text, { x, y, size, ecc = 'quartile' }) => {
  const rows = encodeQR(text, 'raw', { ecc, border: 4 });
  doc
    .save()
    .translate(x, y)
    .scale(size / rows.length);
  rows.forEach((row, rowIndex) =>
    row.forEach((isDark, columnIndex) => {
      if (isDark) doc.rect(columnIndex, rowIndex, 1, 1);
    }),
  );
  doc.fill('black').restore();
};
