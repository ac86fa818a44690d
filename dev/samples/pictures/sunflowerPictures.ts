import {
  CHEEK_COLOR,
  CLOUD,
  drawAt,
  drawCover,
  drawFlipped,
  drawMirrored,
  drawPicture,
  drawRadially,
  OUTLINE_COLOR,
} from './drawing';

const LEAF = `<path d="M0 0Q14-40 62-30Q50 10 0 0z" fill="#55a64f"/><path d="M4-2Q24-12 44-22" stroke="#3d8a45" stroke-width="2.5"/>`;

function drawPetals(color: string): string {
  return drawRadially(`<path d="M0-40Q-24-70 0-98Q24-70 0-40z" fill="${color}"/>`, 14);
}

const FLOWER = `${drawAt(drawPetals('#f5a623'), [0, 0, 1, 13])}${drawPetals('#ffd23f')}
  <circle r="52" fill="#8a5530"/><circle r="43" fill="#b57a45"/>${drawRadially('<circle cy="-47.5" r="1.7" fill="#e3ad6a"/>', 24)}
  ${drawMirrored(`<circle cx="16" cy="-6" r="5.5" fill="${OUTLINE_COLOR}"/><circle cx="14.5" cy="-8" r="1.8" fill="#fff"/>
    <ellipse cx="27" cy="9" rx="7.5" ry="5" fill="${CHEEK_COLOR}"/>`)}
  <path d="M-12 11Q0 25 12 11" stroke="${OUTLINE_COLOR}" stroke-width="3.5"/>`;

const BEE = `<g fill="#fff"><ellipse cx="-2" cy="-14" rx="6" ry="9"/><ellipse cx="7" cy="-12" rx="5" ry="8"/></g>
  <ellipse rx="16" ry="11" fill="#ffd23f"/><path d="M0-9V9M8-7V7" stroke="${OUTLINE_COLOR}" stroke-width="4"/>
  <circle cx="-9" cy="-2" r="1.8" fill="${OUTLINE_COLOR}"/>`;

const POT = `<path d="M-20 8h40l-5 28h-30z" fill="#d9744a"/><rect x="-24" width="48" height="11" rx="3" fill="#e88d5f"/>`;
const SEED = `<path d="M0-16Q12 2 0 3Q-12 2 0-16z" fill="${OUTLINE_COLOR}"/><path d="M0-9v8" stroke="#fff3df" stroke-width="1.5"/>`;

function drawFence(y: number): string {
  return `<path d="M0 ${y}h400" stroke="#fff" stroke-width="52" stroke-dasharray="15 9" stroke-linecap="butt"/>
    <path d="M0 ${y - 8}h400" stroke="#fff" stroke-width="6"/>`;
}

/** `growth` runs from 0 (nothing above the soil) to 1; the flower opens in the second half. */
function drawPottedPlant(growth: number): string {
  const height = 118 * growth;
  const flowerScale = Math.max(0.001, growth - 0.52);
  return `<path d="M0 0v${-height}" stroke="#3d8a45" stroke-width="5"/>
    ${drawAt(drawMirrored(LEAF), [0, -Math.min(height, 26), 0.2 + 0.45 * growth])}
    ${drawAt(FLOWER, [0, -height, flowerScale])}${POT}`;
}

function drawGarden(content: string): string {
  return drawPicture(
    ['#8fd0f5', '#eaf8ff'],
    `${drawAt(CLOUD, [62, 52, 1.1], [176, 30, 0.7])}${drawFence(176)}
    <path d="M0 196Q200 180 400 196V240H0z" fill="#8cc665"/>${content}`,
  );
}

export const SUNFLOWER_COVER = drawCover(
  ['#56b4ee', '#dff5ff'],
  `${drawAt(CLOUD, [30, 38], [236, 250, 0.8])}${drawFence(318)}<path d="M0 334Q130 312 260 336V380H0z" fill="#8cc665"/>
  <path d="M130 200Q122 300 132 384" stroke="#3d8a45" stroke-width="11"/>
  ${drawAt(LEAF, [130, 330, 1.3])}${drawAt(drawFlipped(LEAF), [125, 306, 1.2])}
  ${drawAt(FLOWER, [130, 152, 1.1, -6])}${drawAt(BEE, [222, 42, 1.1, -14])}`,
);

export const SUNFLOWER_PICTURE = drawGarden(
  `${drawAt(SEED + POT, [62, 186])}${drawAt(drawPottedPlant(0.18), [148, 186])}
  ${drawAt(drawPottedPlant(0.68), [236, 186])}${drawAt(drawPottedPlant(1), [330, 186])}
  ${drawAt(drawFlipped(BEE), [252, 48, 0.8, 10])}`,
);

/** `progress` runs from 0 to 1 over the video. */
export function drawSunflowerFrame(progress: number): string {
  return drawGarden(drawAt(drawPottedPlant(Math.min(1, progress * 1.3)), [220, 186]));
}
