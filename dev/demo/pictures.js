import sharp from 'sharp';

const repeat = (count, draw) =>
  Array.from({ length: count }, (_, at) => draw(at)).join('');

const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const oval = (x, y, across, down, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

const line = (path, stroke, width) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const room = (wall, floor) =>
  box(0, 0, 160, 120, wall) +
  box(0, 84, 160, 36, floor) +
  box(0, 81, 160, 3, '#fff9') +
  repeat(9, at => line(`M${at * 20} 84L${at * 32 - 48} 120`, '#0001', 0.6));

const tiled = (wall, floor) =>
  room(wall, floor) +
  repeat(12, at =>
    line(`M${at * 14} 0V81M0 ${(at % 6) * 14}H160`, '#fff8', 0.5),
  );

const basin =
  line('M80 48V36q0-7 8-7t8 7', '#8b97a3', 3.5) +
  line('M80 66v10q0 5 6 5h6', '#aab4bd', 4) +
  shape('M46 50h68q-3 20-34 20t-34-20', '#f4f7f9') +
  box(43, 46, 74, 6, '#fff', 3);

const pane = box(40, 12, 80, 58, '#fff', 2) + box(43, 15, 74, 52, '#a9d3ee');

const SCENES = {
  leak:
    tiled('#b9d0da', '#8fa1aa') +
    basin +
    oval(84, 102, 32, 7, '#69b4e6b0') +
    repeat(3, at => oval(82, 86 + at * 5, 1, 1.7, '#4aa0dc')),
  washroom:
    tiled('#cfe3dc', '#a9b7b2') +
    box(58, 4, 44, 22, '#e9f4f8', 3) +
    basin +
    box(104, 35, 7, 11, '#5bb59b', 2),
  bins:
    room('#e3dccd', '#9c9488') +
    repeat(
      3,
      at =>
        shape(
          `M${34 + at * 32} 58h28l-3 42h-22z`,
          ['#3f7fbf', '#e3b23c', '#4d9b62'][at],
        ) + box(32 + at * 32, 53, 32, 6, '#39424c', 2),
    ) +
    oval(112, 48, 11, 7, '#22272d'),
  floor:
    room('#dfe5ec', '#b8c4d0') +
    oval(70, 106, 46, 7, '#fff6') +
    shape('M58 48h16l10 56H48z', '#f5c421') +
    shape('M66 62l9 17H57z', '#30343a') +
    box(96, 82, 26, 22, '#2f74b5', 3) +
    line('M108 84l14-58', '#7a5a3a', 2.4),
  desk:
    room('#e9e4da', '#7f8c9b') +
    box(26, 64, 108, 5, '#b98a58', 1) +
    line('M33 70v32M127 70v32', '#4a5058', 3) +
    box(60, 30, 42, 27, '#262c34', 2) +
    box(63, 33, 36, 21, '#5d93c4') +
    box(78, 57, 6, 7, '#4a5058') +
    box(112, 54, 10, 10, '#c9694a', 1) +
    oval(117, 46, 7, 9, '#4d9b62'),
  blind:
    room('#d9d5cc', '#a08c74') +
    pane +
    repeat(7, at =>
      line(
        `M44 ${18 + at * 4}L116 ${18 + at * (at > 3 ? 7 : 4)}`,
        '#f1eee6',
        2.8,
      ),
    ),
  glass:
    room('#d3dbe3', '#97a3ae') +
    pane +
    line('M80 15v52', '#fff', 2) +
    line('M52 44l16-20M58 50l12-15M92 52l16-20', '#fffb', 2),
  carpet:
    room('#e6dfd3', '#6b7c93') +
    oval(78, 102, 20, 6, '#4b3421b0') +
    oval(98, 106, 6, 2, '#4b3421a0') +
    box(46, 44, 68, 30, '#b5573f', 5) +
    box(40, 64, 80, 20, '#c9694a', 4) +
    line('M48 85v5M112 85v5', '#3a2c20', 3),
  keypad:
    room('#c9b8a3', '#8d949b') +
    box(26, 6, 50, 78, '#35607f', 1) +
    line('M68 42v14', '#dfe5ec', 2.5) +
    box(90, 20, 36, 52, '#39424c', 3) +
    repeat(12, at =>
      box(
        95 + (at % 3) * 9.5,
        26 + Math.floor(at / 3) * 11,
        7,
        7,
        '#dfe5ec',
        1.5,
      ),
    ),
  supplies:
    room('#d8dde2', '#8d949b') +
    repeat(
      2,
      row =>
        box(30, 40 + row * 32, 100, 3, '#7d6246') +
        repeat(
          5 - row * 3,
          at =>
            box(
              37 + at * 18,
              22 + row * 32,
              11,
              18,
              ['#3f7fbf', '#4d9b62', '#e3b23c'][at % 3],
              2,
            ) + box(40 + at * 18, 17 + row * 32, 5, 5, '#fff'),
        ),
    ),
};

const drawn = {};

/** A JPEG of one of the SCENES, which stands for a photo. */
export const drawPicture = scene => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 160 120">${SCENES[scene]}</svg>`;
  return (drawn[scene] ??= sharp(Buffer.from(svg)).jpeg().toBuffer());
};

/** Returns the demo company's logo, a sparkle on a blue tile, as a JPEG. */
export const drawLogo = () => {
  const shapes =
    box(0, 0, 100, 100, '#fff') +
    box(0, 0, 100, 100, '#2f74b5', 22) +
    shape('M44 24q5 27 30 32q-25 5-30 32q-5-27-30-32q25-5 30-32', '#fff') +
    shape('M73 13q2 12 13 14q-11 2-13 14q-2-12-13-14q11-2 13-14', '#f5c421');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
};
