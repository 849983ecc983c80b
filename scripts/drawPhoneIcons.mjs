import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

// Draws both phones' icons and launch marks from web/public/mark.svg.

const root = path.join(import.meta.dirname, '..');
const ANDROID = path.join(root, 'android/app/src/main/res');
const IOS = path.join(root, 'ios/Tidyround/Images.xcassets');

const MARK_SIDE = 96;
const LAUNCH_MARK_POINTS = 176;
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const mark = await readFile(path.join(root, 'web/public/mark.svg'), 'utf8');

const [tile, ring, sparkle] = mark
  .match(/<(rect|path) [^>]+>/g)
  .map(tag => [...tag.matchAll(/([\w-]+)="(.+?)"/g)])
  .map(found => Object.fromEntries(found.map(match => match.slice(1))));

const draw = (svg, side) =>
  sharp(Buffer.from(svg), { density: (72 * side) / MARK_SIDE }).resize(side);

/** The ring and the sparkle, in the middle of a square of `viewport` units. */
const vector = ({ dp, viewport, sparkleColor }) => {
  const margin = (viewport - MARK_SIDE) / 2;
  return `<!-- Drawn by scripts/drawPhoneIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:pathData="${ring.d}"
            android:strokeColor="${ring.stroke}"
            android:strokeWidth="${ring['stroke-width']}"
            android:strokeLineCap="round" />
        <path
            android:pathData="${sparkle.d}"
            android:fillColor="${sparkleColor}" />
    </group>
</vector>
`;
};

// At 160 units the sparkle's tips stay inside the circle that no launcher crops.
await writeFile(
  `${ANDROID}/drawable/ic_launcher_foreground.xml`,
  vector({ dp: 108, viewport: 160, sparkleColor: sparkle.fill }),
);
await writeFile(
  `${ANDROID}/drawable/ic_notification.xml`,
  vector({ dp: 24, viewport: 80, sparkleColor: ring.stroke }),
);
for (const [name, scale] of Object.entries(DENSITIES)) {
  await draw(mark, 48 * scale).toFile(
    `${ANDROID}/mipmap-${name}/ic_launcher.png`,
  );
}

// iOS rounds the corners itself, and the App Store refuses transparency.
const square = side => draw(mark, side).flatten({ background: tile.fill });
await square(1024).toFile(`${IOS}/AppIcon.appiconset/AppIcon.png`);
for (const scale of [2, 3]) {
  await draw(mark.replace(/<rect .+?>/, ''), LAUNCH_MARK_POINTS * scale).toFile(
    `${IOS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
  );
}
