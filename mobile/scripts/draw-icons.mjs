// Draws every icon from one picture: a boxcar on its spot. Run it after changing the picture.
import path from 'node:path';
import sharp from 'sharp';
import { appFolder } from './expo.mjs';

const [GREEN, MID_GREEN, WHITE, ORANGE] = ['#0F3D26', '#2E7D32', '#FFFFFF', '#F97316'];

const picture = (ground) => `
  <rect x="14" y="24" width="72" height="36" rx="4" fill="${WHITE}"/>
  <rect x="41" y="30" width="18" height="25" rx="2" fill="${ORANGE}"/>
  <path d="M23 31v22M32 31v22M68 31v22M77 31v22" stroke="${ground}" stroke-width="2.5" stroke-linecap="round"/>
  ${[25, 37, 63, 75].map((x) => `<circle cx="${x}" cy="67" r="5" fill="${WHITE}"/>`).join('')}
  <path d="M11 76.5h78" stroke="${ORANGE}" stroke-width="4" stroke-linecap="round"/>`;

function draw(file, size, { scale = 0.9, ground = GREEN, corner = 0, bare = false } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${bare ? '' : `<rect width="100" height="100" rx="${corner}" fill="${ground}"/>`}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">${picture(ground)}</g></svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(path.join(appFolder, file));
}

await Promise.all([
  draw('assets/icon.png', 1024),
  draw('assets/adaptive-icon.png', 1024, { scale: 0.6, bare: true }),
  draw('assets/logo.png', 216, { ground: MID_GREEN }),
  draw('public/favicon.png', 64, { scale: 1.1, corner: 20 }),
  draw('public/icon-192.png', 192),
  draw('public/icon-512.png', 512, { scale: 0.78 }),
]);
