import {
  CHEEK_COLOR,
  CLOUD,
  drawAt,
  drawCover,
  drawMirrored,
  drawPicture,
  OUTLINE_COLOR,
} from './drawing';

const LOAF = `<path d="M-36 10C-40-28 40-28 36 10Q35 18 26 18H-26Q-35 18-36 10z" fill="#e89a3c"/>
  <path d="M-35 11Q0 16 35 11Q34 18 26 18H-26Q-34 18-35 11z" fill="#f8d08a"/>
  <path d="M-14-9l-5 10M3-11l-5 11M19-8l-5 10" stroke="#fff0cc" stroke-width="5"/>`;

const TANUKI = `
  <path d="M40 130C50 85 85 62 102 72C120 92 95 145 40 146z" fill="#a8764d"/>
  <path d="M75 78Q92 66 102 72Q112 84 105 105Q85 100 75 78z" fill="#573829"/>
  ${drawMirrored('<ellipse cx="27" cy="153" rx="21" ry="11" fill="#573829"/>')}
  <ellipse cy="94" rx="59" ry="60" fill="#a8764d"/>
  <path d="M-28 48h56l16 82Q0 154-44 130z" fill="#2f8f83"/>
  ${drawMirrored('<circle cx="49" cy="-37" r="19" fill="#573829"/><circle cx="49" cy="-36" r="10" fill="#e9b79a"/>')}
  <path d="M-73 16C-62-72 62-72 73 16C55 68-55 68-73 16z" fill="#bd8a5c"/>
  ${drawMirrored(`<path d="M10 2C16-22 50-14 60 22C44 40 12 30 10 2z" fill="#573829"/>
    <circle cx="28" cy="4" r="9" fill="#fff"/><circle cx="27" cy="4.5" r="6" fill="${OUTLINE_COLOR}"/>
    <circle cx="25" cy="2" r="2" fill="#fff"/><ellipse cx="45" cy="25" rx="8" ry="5" fill="${CHEEK_COLOR}"/>`)}
  <ellipse cy="27" rx="23" ry="19" fill="#fff3df"/><ellipse cy="18" rx="8" ry="6" fill="${OUTLINE_COLOR}"/>
  ${drawMirrored(`<path d="M0 22v6q5 8 11 2" stroke="${OUTLINE_COLOR}" stroke-width="2.5"/>`)}
  <g fill="#fff">${drawMirrored('<circle cx="24" cy="-76" r="19"/>')}<circle cy="-87" r="23"/>
    <rect x="-29" y="-72" width="58" height="31" rx="6"/></g>
  <path d="M-26-52h52" stroke="#eadfce" stroke-width="3"/>
  ${drawAt(LOAF, [0, 92, 1.15])}${drawMirrored('<ellipse cx="45" cy="98" rx="14" ry="12" fill="#573829"/>')}`;

const BIRD = `<path d="M-4 14v7M4 14v7" stroke="#c9762b" stroke-width="2"/>
  <path d="M-14-5l-9 4l9 4z" fill="#f2a63a"/><path d="M8 0l19-9l-6 16l-12 6z" fill="#3f78b8"/>
  <circle r="16" fill="#5b9bd8"/><path d="M-15 5Q-2 2 3 16Q-11 16-15 5z" fill="#fff3df"/>
  <path d="M1 0q12-2 14 3q-8 9-14-3z" fill="#3f78b8"/><circle cx="-7" cy="-5" r="2.2" fill="${OUTLINE_COLOR}"/>`;

const STEAM = `<path d="M0 0q-6-6 0-12t0-12" stroke="#fff" stroke-width="3.5"/>`;

function drawTree(leafColor: string): string {
  return `<path d="M0-105C34-105 52-22 0-22S-34-105 0-105z" fill="${leafColor}"/>
    <path d="M0 0v-70M0-36l13-14M0-50l-11-12" stroke="#6d4c35" stroke-width="4"/>`;
}

export const BAKERY_COVER = drawCover(
  ['#ffc978', '#ffefcf'],
  `<circle cx="130" cy="180" r="112" fill="#fff6df" opacity=".55"/>
  ${drawAt(drawTree('#e57f45'), [14, 300, 1.3])}${drawAt(drawTree('#8fae55'), [248, 290, 1.2])}
  <path d="M0 292Q130 256 260 286V380H0z" fill="#b3c46a"/><path d="M0 336Q130 308 260 340V380H0z" fill="#86a552"/>
  ${drawAt(TANUKI, [128, 168, 1.14])}${drawAt(BIRD, [150, 33, 0.85, 8])}`,
);

export const BAKERY_PICTURE = drawPicture(
  ['#ffd796', '#fff3da'],
  `${drawAt(CLOUD, [262, 44], [38, 30, 0.7])}<circle cx="345" cy="42" r="22" fill="#fff8e4"/>
  ${drawAt(drawTree('#e57f45'), [26, 178, 1.1])}${drawAt(drawTree('#8fae55'), [382, 180, 1])}
  <path d="M0 172Q200 142 400 176V240H0z" fill="#b3c46a"/><path d="M0 214Q200 190 400 216V240H0z" fill="#86a552"/>
  ${drawAt(TANUKI, [118, 100, 0.76])}
  <path d="M222 176v46M338 176v46" stroke="#8a5a3a" stroke-width="8"/>
  <rect x="204" y="164" width="152" height="26" rx="5" fill="#fffaf0"/>
  <path d="M212 177h140" stroke="#e2604b" stroke-width="26" stroke-dasharray="12.4" stroke-linecap="butt"/>
  ${drawAt(LOAF, [236, 153, 0.62], [286, 153, 0.62])}${drawAt(BIRD, [336, 145, 0.9], [322, 92, 0.7, -18])}
  ${drawAt(STEAM, [229, 132], [244, 127], [279, 132], [293, 127])}`,
);
