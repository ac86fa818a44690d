import {
  CHEEK_COLOR,
  drawAt,
  drawCover,
  drawMirrored,
  drawPicture,
  drawRadially,
  OUTLINE_COLOR,
  type Placement,
} from './drawing';

const UMBRELLA = `<path d="M0-82V138q0 13-12 13" stroke="#6d4c35" stroke-width="5"/>
  <path d="M-102 0C-92-96 92-96 102 0Q76-16 51 0Q25-16 0 0Q-25-16-51 0Q-76-16-102 0z" fill="#e5483f"/>
  <path d="M0-72Q-44-56-51 0Q-25-16 0 0zM0-72Q44-56 51 0Q76-16 102 0C97-48 48-72 0-72z" fill="#f56d5c"/>`;

const FROG = `
  ${drawMirrored('<ellipse cx="42" cy="84" rx="18" ry="24" fill="#4f9f45"/><ellipse cx="42" cy="105" rx="25" ry="8" fill="#4f9f45"/>')}
  <ellipse cy="64" rx="42" ry="45" fill="#6fbd55"/><ellipse cy="73" rx="27" ry="31" fill="#f2f7cf"/>
  <ellipse rx="58" ry="39" fill="#7cc95f"/>
  ${drawMirrored(`<circle cx="29" cy="-32" r="20" fill="#7cc95f"/><circle cx="29" cy="-32" r="13" fill="#fff"/>
    <circle cx="27" cy="-31" r="7.5" fill="${OUTLINE_COLOR}"/><circle cx="25" cy="-34" r="2.4" fill="#fff"/>
    <ellipse cx="39" cy="7" rx="9" ry="6" fill="${CHEEK_COLOR}"/>`)}
  <path d="M-22 4Q0 26 22 4" stroke="${OUTLINE_COLOR}" stroke-width="3.5"/>
  <path d="M-35 48q-14 14 6 22" stroke="#4f9f45" stroke-width="11"/>`;

const FROG_WITH_UMBRELLA = `${drawAt(UMBRELLA, [28, -72, 1, -16])}${FROG}
  <path d="M34 50q16 8 27-5" stroke="#4f9f45" stroke-width="12"/>`;

const SNAIL = `<path d="M-24-22l-5-11M-18-22l3-12" stroke="#f5dfb2" stroke-width="2.5"/>
  <path d="M-30-14a9 9 0 0 1 18 0v6L30 0Q-34 10-30-14z" fill="#fbeac6"/><circle cx="4" cy="-17" r="18" fill="#f2a63a"/>
  <path d="M4-17a3 3 0 0 1 5 3a7 7 0 0 1-13-3a11 11 0 0 1 19-6" stroke="#b96d1e" stroke-width="2.5"/>
  <circle cx="-24" cy="-15" r="1.7" fill="${OUTLINE_COLOR}"/>`;

const RAIN = drawAt(
  '<path d="M0 0l-3 11" stroke="#fff" stroke-width="2.5" opacity=".8"/>',
  ...Array.from({ length: 64 }, (_, index): Placement => [(index * 97) % 400, (index * 61) % 290]),
);

function drawHydrangea(color: string): string {
  const floret = drawRadially('<circle cy="-3.6" r="3.2" fill="#fff" opacity=".6"/>', 4);
  return `${drawMirrored('<path d="M0 14Q30 0 46 26Q20 42 0 14z" fill="#3d8a5a"/>')}
    <circle r="28" fill="${color}"/>${floret}${drawRadially(drawAt(floret, [0, -17]), 6)}`;
}

export const FROG_COVER = drawCover(
  ['#9fd3cf', '#e6f4e4'],
  `${RAIN}<path d="M0 300Q130 276 260 300V380H0z" fill="#a5d08a"/>
  ${drawAt(drawHydrangea('#8f86e0'), [8, 276], [250, 268, 0.9])}${drawAt(drawHydrangea('#6fa3e8'), [222, 300, 0.8])}
  <ellipse cx="120" cy="338" rx="100" ry="22" fill="#8ccbe0"/><path d="M44 342q14 8 40 10" stroke="#fff" stroke-width="2.5"/>
  ${drawAt(FROG_WITH_UMBRELLA, [106, 212, 1.12])}${drawAt(SNAIL, [218, 364, 0.95])}`,
);

export const FROG_PICTURE = drawPicture(
  ['#9fd3cf', '#e6f4e4'],
  `${RAIN}<path d="M0 190Q200 164 400 192V240H0z" fill="#a5d08a"/>
  ${drawAt(drawHydrangea('#8f86e0'), [30, 160, 1.15], [376, 164])}${drawAt(drawHydrangea('#6fa3e8'), [76, 188, 0.85])}
  ${drawAt(drawHydrangea('#e58fc0'), [334, 190, 0.8])}<ellipse cx="204" cy="220" rx="94" ry="13" fill="#8ccbe0"/>
  ${drawAt(FROG_WITH_UMBRELLA, [174, 132, 0.8])}${drawAt(SNAIL, [258, 218, 0.85])}`,
);
