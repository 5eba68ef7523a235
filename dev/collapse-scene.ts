import { createSeededRandom } from './seeded-random';

type Random = () => number;

const SCENE_WIDTH = 300;
const SCENE_HEIGHT = 400;
const GROUND_Y = 300;
const wallColors = ['#D9C7A7', '#C9A98B', '#BFC3BD', '#D8B4A0'];
const rubbleColors = ['#8A8378', '#A39B8D', '#6E685F', '#B8AFA0', '#9A5B43'];

function pickColor(colors: string[], random: Random): string | undefined {
  return colors[Math.floor(random() * colors.length)];
}

function drawBuilding(x: number, floorCount: number, tilt: number, random: Random): string {
  const windows = Array.from({ length: floorCount * 4 }, (_, index) => {
    const fill = random() < 0.3 ? '#1F2630' : '#56687A';
    const y = -32 - Math.floor(index / 4) * 36;
    return `<rect x="${10 + (index % 4) * 30}" y="${y}" width="20" height="20" fill="${fill}"/>`;
  });
  const height = floorCount * 36 + 8;
  return `<g transform="translate(${x} ${GROUND_Y + 10}) rotate(${tilt})">
    <rect y="${-height}" width="130" height="${height}" fill="${pickColor(wallColors, random)}"/>
    <rect x="-4" y="${-height - 5}" width="138" height="6" fill="#77706A"/>${windows.join('')}
    <path d="M70 ${-height}l-12 40 18 28-14 36 10 30" fill="none" stroke="#3B3631" stroke-width="2"/>
  </g>`;
}

function drawRubble(random: Random): string {
  return Array.from({ length: 150 }, () => {
    const x = random() * SCENE_WIDTH;
    const y = GROUND_Y + 60 - random() * (50 + 60 * Math.sin((x / SCENE_WIDTH) * Math.PI));
    const transform = `translate(${x} ${y}) rotate(${random() * 70 - 35})`;
    const size = `width="${8 + random() * 36}" height="${5 + random() * 9}"`;
    return `<rect x="-15" ${size} transform="${transform}" fill="${pickColor(rubbleColors, random)}"/>`;
  }).join('');
}

/** Returns an SVG picture of a collapsed building, which stands in for a photograph. */
export function drawCollapseScene(seed: number, width: number, height: number): string {
  const random = createSeededRandom(seed);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#7FA3C4"/><stop offset="0.7" stop-color="#E4DCCB"/>
    </linearGradient>
    <rect width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" fill="url(#sky)"/>
    ${drawBuilding(190, 4 + Math.floor(random() * 3), 0, random)}
    ${drawBuilding(10, 4 + Math.floor(random() * 2), 5 + random() * 12, random)}
    <rect y="${GROUND_Y}" width="${SCENE_WIDTH}" height="100" fill="#7B7468"/>
    ${drawRubble(random)}
  </svg>`;
}
