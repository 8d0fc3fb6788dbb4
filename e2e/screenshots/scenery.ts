// Landscapes for the README's screenshots, drawn so that no one's photos are needed.
import sharp from 'sharp';

/** Sky top, sky at the horizon, sun, far ridge, near ridge. */
const MOODS = [
  ['#41568f', '#ffc59a', '#fff3d6', '#c78d96', '#2b2545'],
  ['#d9e8ee', '#fbf6ea', '#ffffff', '#b9cdcf', '#35574f'],
  ['#0e1630', '#40558a', '#f4f1e0', '#39477a', '#090d1c'],
  ['#f7dcc0', '#fdf1dd', '#f0875a', '#ecbb8e', '#a5522f'],
  ['#1c4c5c', '#8cc7bd', '#f6f0cf', '#5d9f9c', '#0c2630'],
  ['#f3d3d8', '#fff3e6', '#ffffff', '#dcb0bd', '#6d4562'],
] as const;

const RIDGES = 5;

function ridge(seed: number, depth: number, width: number, height: number) {
  const points = Array.from({ length: 241 }, (_, step) => {
    const x = (step / 240) * width;
    const rise = [1, 2.1, 4.3, 9.1, 19]
      .map((pitch) => Math.sin((x / height) * 3.4 * pitch + seed * 7 * pitch + depth * 11) / pitch)
      .reduce((sum, wave) => sum + wave);
    return `${x},${height * (0.46 + depth * 0.1 - rise * 0.05)}`;
  });
  return `0,${height} ${points.join(' ')} ${width},${height}`;
}

/** A row of firs along the foot, tallest at one side. */
function firs(seed: number, width: number, height: number) {
  const count = Math.ceil((width / height) * 16);
  return Array.from({ length: count }, (_, index) => {
    const x = ((index + Math.sin(index * 12.9 + seed) * 0.4) / (count - 1)) * width;
    const tall =
      height * (0.17 + 0.1 * Math.sin(index * 0.3 + seed) + 0.04 * Math.sin(index * 7.7));
    return [0, 1, 2, 3, 4, 5].map((tier) => {
      const [top, reach] = [height - tall * (1 - tier * 0.13), tall * (0.06 + tier * 0.03)];
      const foot = top + tall * (0.2 + tier * 0.03);
      return `<polygon points="${x},${top} ${x + reach},${foot} ${x - reach},${foot}"/>`;
    });
  })
    .flat()
    .join('');
}

export function landscape(seed: number, width = 1500, height = 2000) {
  const [top, horizon, sun, far, near] = MOODS[seed % MOODS.length] ?? MOODS[0];
  const ridges = Array.from({ length: RIDGES }, (_, depth) => {
    const points = ridge(seed + 1, depth, width, height);
    return `<polygon points="${points}" fill="${far}"/><polygon points="${points}" fill="${near}" opacity="${depth / (RIDGES - 1)}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.55"><stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${25 + ((seed * 37 + 22) % 50)}%" cy="${22 + ((seed * 13 + 9) % 14)}%" r="${height * 0.06}" fill="${sun}"/>
    ${ridges.join('')}
    <g fill="${near}">${firs(seed, width, height)}</g>
    <g opacity="0.45">${firs(seed, width, height)}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}
