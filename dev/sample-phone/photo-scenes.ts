import sharp from 'sharp';

import { Random } from './random';

/** Scenes are drawn in a 400 by 400 square and cropped to the size of the photo. */
type SceneDrawer = (random: Random) => string;

const SKIES = [
  { top: '#2E86DE', bottom: '#D6F0FF', sun: '#FFF7CC', land: ['#8FB8D8', '#5E93B5', '#3B7D6B', '#1F5A45'] },
  { top: '#5B3E96', bottom: '#FFB36B', sun: '#FFF1B8', land: ['#C9708A', '#944F82', '#5E3672', '#2F2150'] },
  { top: '#F2709C', bottom: '#FFE3A3', sun: '#FFFFFF', land: ['#F0A37F', '#D9765F', '#A64B4B', '#5F2C3E'] },
  { top: '#0FA3B1', bottom: '#F4FBD9', sun: '#FFE066', land: ['#A5D6A7', '#6FBF73', '#3E9654', '#1E6B3E'] },
];

function repeatShape(shapeCount: number, drawShape: (index: number) => string): string {
  return Array.from({ length: shapeCount }, (_, index) => drawShape(index)).join('');
}

function drawCircle(x: number, y: number, radius: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

function drawGradient(id: string, top: string, bottom: string, y: number, height: number): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient><rect y="${y}" width="400" height="${height}" fill="url(#${id})"/>`;
}

function drawSky(random: Random, sky: (typeof SKIES)[number]): string {
  const [sunX, sunY] = [random.getNumber(100, 300), random.getNumber(105, 170)];
  const sun = repeatShape(4, (index) => drawCircle(sunX, sunY, 22 + index * 13, sky.sun, index ? 0.14 : 1));
  const clouds = repeatShape(4, () => {
    const position = `translate(${random.getNumber(-20, 340)} ${random.getNumber(50, 160)})`;
    return `<path transform="${position}" d="M0 0q2-11 15-10q8-16 26-8q10-3 16 7q15-1 17 11z" fill="#fff" opacity=".6"/>`;
  });
  return drawGradient('sky', sky.top, sky.bottom, 0, 300) + sun + clouds;
}

const drawMountains: SceneDrawer = (random) => {
  const sky = random.pickItem(SKIES);
  const ridges = sky.land.map((fill, layer) => {
    const getHeight = (index: number): number => random.getNumber(0, 22) + (index % 2) * (42 - layer * 11);
    const points = repeatShape(10, (index) => `L${index * 52 - layer * 17} ${235 + layer * 28 - getHeight(index)}`);
    return `<path d="M-60 400${points}V400z" fill="${fill}"/>`;
  });
  const trees = repeatShape(16, () => {
    const position = `translate(${random.getNumber(0, 400)} ${random.getNumber(330, 385)})`;
    return `<path transform="${position} scale(${random.getNumber(0.7, 1.5)})" fill="#10261F" opacity=".85"
      d="M0-46l9 17h-4l9 15h-5l9 15H2v8h-4v-8h-16l9-15h-5l9-15h-4z"/>`;
  });
  return drawSky(random, sky) + ridges.join('') + trees;
};

const drawBeach: SceneDrawer = (random) => {
  const waves = repeatShape(26, () => {
    return `<rect x="${random.getNumber(0, 380)}" y="${random.getNumber(226, 290)}" width="${random.getNumber(10, 44)}"
      height="1.6" rx="1" fill="#fff" opacity=".55"/>`;
  });
  const shore = `q110 ${random.getNumber(-40, 10)} 210 0t190-14V400H0z`;
  const leaves = repeatShape(7, (index) => {
    return `<path transform="rotate(${index * 38 - 200})" d="M0 0q36-24 74 6q-38-12-74-6z" fill="#14693F"/>`;
  });
  const palm = `<g transform="translate(${random.getNumber(90, 310)} 180) scale(${random.pickItem([-1, 1])} 1)">
    <path d="M0 0q26 80 14 175" stroke="#6B4226" stroke-width="9" fill="none"/>${leaves}</g>`;
  const boat = `<path transform="translate(${random.getNumber(60, 340)} 236)" fill="#fff"
    d="M-14 0h28l-5 6h-18zM1-2v-30l14 30zM-2-2v-22l-10 22z"/>`;
  return `${drawSky(random, random.pickItem(SKIES))}${drawGradient('sea', '#0B6FA4', '#43D9D0', 220, 120)}${waves}${boat}
    <path d="M0 298${shore}" fill="#fff" opacity=".85"/><path d="M0 307${shore}" fill="#F6DCA4"/>${palm}`;
};

const drawCityNight: SceneDrawer = (random) => {
  const stars = repeatShape(50, () => drawCircle(random.getNumber(0, 400), random.getNumber(0, 200), 0.9, '#fff', 0.8));
  const drawBuilding = (x: number, top: number, fill: string): string => {
    const windows = repeatShape(Math.floor((290 - top) / 12) * 3, (index) => {
      if (random.getNumber(0, 1) < 0.45) return '';
      const position = `x="${x + 6 + (index % 3) * 10}" y="${top + 8 + Math.floor(index / 3) * 12}"`;
      return `<rect ${position} width="5" height="6" fill="${random.pickItem(['#FFD66B', '#FFEFC2', '#7FE3FF'])}"/>`;
    });
    return `<rect x="${x}" y="${top}" width="37" height="${305 - top}" fill="${fill}"/>${windows}`;
  };
  const skyline =
    repeatShape(10, (index) => drawBuilding(index * 44 - 15, random.getNumber(120, 220), '#2B2A63')) +
    repeatShape(9, (index) => drawBuilding(index * 48 + 2, random.getNumber(180, 265), '#12132F'));
  return `${drawGradient('sky', '#080B2E', random.pickItem(['#E0569B', '#FF8A5B', '#3C7BE0']), 0, 305)}${stars}
    ${drawCircle(random.getNumber(80, 320), 95, 17, '#FFF6D6')}<g id="city">${skyline}</g>
    <rect y="305" width="400" height="95" fill="#0A0D2B"/>
    <use href="#city" transform="translate(0 490) scale(1 -.6)" opacity=".35"/>`;
};

const drawFlowers: SceneDrawer = (random) => {
  const colors = random.pickItem([
    ['#FF9F1C', '#FFD23F', '#FF6B35'],
    ['#FF6FA5', '#FFC2DA', '#FFFFFF'],
    ['#9B7BFF', '#D7C6FF', '#FFFFFF'],
  ]);
  const lights = repeatShape(22, () => {
    return drawCircle(random.getNumber(0, 400), random.getNumber(0, 400), random.getNumber(12, 44), '#E8FFC4', 0.13);
  });
  const flowers = repeatShape(8, (index) => {
    const fill = random.pickItem(colors);
    const petals = repeatShape(12, (petalIndex) => {
      return `<ellipse cx="21" rx="17" ry="6.5" transform="rotate(${petalIndex * 30})" fill="${fill}" stroke="#0002"/>`;
    });
    return `<g transform="translate(${random.getNumber(50, 350)} ${90 + index * 30}) scale(${0.6 + index * 0.14})">
      <path d="M0 0q14 150-8 500" stroke="#1E6B35" stroke-width="3.5" fill="none"/>${petals}
      ${drawCircle(0, 0, 10, '#6B3A12')}${drawCircle(-2, -2, 6, '#B87418')}</g>`;
  });
  return drawGradient('leaves', '#7CC95B', '#0F4D2E', 0, 400) + lights + flowers;
};

const drawThali: SceneDrawer = (random) => {
  const table = random.pickItem(['#8A5330', '#1F6F78', '#B23A48', '#33415C']);
  const planks = repeatShape(7, (index) => `<rect y="${index * 62}" width="400" height="2" opacity=".2"/>`);
  const curries = ['#E8871E', '#C8381F', '#4E8F2F', '#FFF8E7', '#F2C230', '#7A3B1D'];
  const firstCurryIndex = random.getInteger(0, curries.length);
  const bowls = repeatShape(5, (index) => {
    const herbs = repeatShape(7, () => drawCircle(random.getNumber(77, 107), random.getNumber(-15, 15), 2, '#1F6B2A'));
    return `<g transform="rotate(${index * 45 - 180})">${drawCircle(94, 3, 33, '#000', 0.2)}
      ${drawCircle(92, 0, 32, '#F4F6F8')}${drawCircle(92, 0, 27, curries[(firstCurryIndex + index) % 6])}${herbs}</g>`;
  });
  const spots = repeatShape(16, () => {
    return drawCircle(random.getNumber(8, 62), random.getNumber(48, 102), random.getNumber(1, 4), '#8A5220', 0.6);
  });
  return `<rect width="400" height="400" fill="${table}"/>${planks}${drawCircle(206, 210, 144, '#000', 0.28)}
    <g transform="translate(200 200) rotate(${random.getNumber(-70, 70)})">${drawCircle(0, 0, 142, '#E3E7EB')}
    ${drawCircle(0, 0, 132, '#BCC4CC')}${bowls}${drawCircle(-30, 34, 44, '#FFFDF5')}${drawCircle(-30, 34, 4, '#2F8F3A')}
    ${drawCircle(44, 68, 44, '#D9A85F')}${drawCircle(34, 76, 44, '#EDC687')}${spots}</g>`;
};

const drawBalloons: SceneDrawer = (random) => {
  const sky = random.pickItem(SKIES);
  const hills = sky.land.map((fill, layer) => {
    return `<path d="M0 ${262 + layer * 24}q100 ${random.getNumber(-45, 25)} 200 0t200 0V400H0z" fill="${fill}"/>`;
  });
  const balloons = repeatShape(4, (index) => {
    const position = `translate(${random.getNumber(70, 330)} ${random.getNumber(110, 220)})`;
    const outline = 'd="M-8 40C-48 0-36-40 0-40S48 0 8 40z"';
    const fill = random.pickItem(['#E63946', '#FF9F1C', '#2A9D8F', '#3A5FCD']);
    return `<g transform="${position} scale(${0.35 + index * 0.28})"><path ${outline} fill="${fill}"/>
      <path ${outline} transform="scale(.62 1)" fill="#FFF4D6"/><path ${outline} transform="scale(.24 1)" fill="${fill}"/>
      <path d="M-7 40l2 10h10l2-10" stroke="#4A2C17" fill="none"/><rect x="-6" y="49" width="12" height="9" fill="#6B4226"/></g>`;
  });
  return drawSky(random, sky) + hills.join('') + balloons;
};

const SCENES = {
  mountains: drawMountains,
  beach: drawBeach,
  city: drawCityNight,
  flowers: drawFlowers,
  food: drawThali,
  balloons: drawBalloons,
};

export type SceneName = keyof typeof SCENES;
export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

/** Returns a JPEG. Each `seed` gives a different picture of the scene. */
export function drawPhoto(sceneName: SceneName, seed: number, width: number, height: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 400"
    preserveAspectRatio="xMidYMid slice">${SCENES[sceneName](new Random(seed))}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92, optimiseCoding: false }).toBuffer();
}
