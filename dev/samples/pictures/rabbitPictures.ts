import {
  CHEEK_COLOR,
  drawAt,
  drawCover,
  drawFlipped,
  drawMirrored,
  drawPicture,
  OUTLINE_COLOR,
  STAR,
} from './drawing';

const RABBIT = `<circle cx="44" cy="86" r="13" fill="#e6e2f2"/><ellipse cy="66" rx="41" ry="42" fill="#f4f1fa"/>
  ${drawMirrored(`<ellipse cx="24" cy="104" rx="19" ry="9" fill="#fff"/>
    <g transform="rotate(9)"><ellipse cx="14" cy="-62" rx="14" ry="42" fill="#fff"/><ellipse cx="14" cy="-60" rx="6.5" ry="30" fill="#ffc2c0"/></g>`)}
  <path d="M-32 28Q0 46 32 28l2 12Q0 58-34 40zM14 44l8 28l14-6l-9-26z" fill="#e2574b"/><ellipse rx="47" ry="39" fill="#fff"/>
  ${drawMirrored(`<circle cx="18" cy="-1" r="5" fill="${OUTLINE_COLOR}"/><circle cx="16.5" cy="-3" r="1.6" fill="#fff"/>
    <ellipse cx="30" cy="13" rx="8" ry="5" fill="${CHEEK_COLOR}"/><path d="M0 11v4q4 6 8 1" stroke="${OUTLINE_COLOR}" stroke-width="2"/>`)}
  <ellipse cy="9" rx="4" ry="3" fill="#ee7f84"/>`;

const MOON = `<g fill="#ffe68a"><circle r="132" opacity=".07"/><circle r="115" opacity=".12"/><circle r="100" fill="#ffdc6b"/></g>
  <g fill="#f7c953"><circle cx="56" cy="-38" r="15"/><circle cx="-62" cy="-20" r="10"/><circle cx="70" cy="14" r="8"/><circle cx="-44" cy="52" r="13"/></g>`;

const GRASS_STEM = `<path d="M0 0Q0-60 14-92" stroke="#c9b37a" stroke-width="2"/>
  <path d="M14-92q10-16 26-14M12-86q14-12 28-6M9-78q14-9 26-1" stroke="#f1dfae" stroke-width="4"/>`;
const GRASS = drawAt(GRASS_STEM, [0, 0], [-6, 0, 0.8, -14], [6, 0, 0.66, 12]);

const DUMPLINGS = `${drawAt('<circle r="8" fill="#fff" stroke="#d9d4ea"/>', [-16, -26], [0, -26], [16, -26], [-8, -39], [8, -39], [0, -52])}
  <path d="M-15-14h30l3 18h-36z" fill="#c08a52"/><rect x="-28" y="-19" width="56" height="7" rx="2" fill="#e0ac6e"/><circle cy="-4" r="3.5" fill="#6d4c35"/>`;

export const RABBIT_COVER = drawCover(
  ['#1b2155', '#4a4a9c'],
  `${drawAt(STAR, [26, 30], [226, 26, 1.2], [244, 84, 0.7], [70, 16, 0.6], [14, 96, 0.7])}${drawAt(MOON, [130, 150])}
  <path d="M0 312Q130 268 260 312V380H0z" fill="#2c5f6e"/><path d="M0 356Q130 326 260 352V380H0z" fill="#204a5a"/>
  ${drawAt(GRASS, [14, 346, 1.05])}${drawAt(drawFlipped(GRASS), [250, 350])}
  ${drawAt(RABBIT, [134, 216, 1.16])}${drawAt(DUMPLINGS, [50, 360, 0.9])}`,
);

export const RABBIT_PICTURE = drawPicture(
  ['#1b2155', '#5552a6'],
  `${drawAt(STAR, [30, 30], [84, 56, 0.6], [186, 26, 0.8], [372, 30], [364, 104, 0.6], [204, 92, 0.6])}${drawAt(MOON, [284, 66, 0.42])}
  <path d="M0 160Q200 128 400 164V240H0z" fill="#2c5f6e"/><ellipse cx="280" cy="198" rx="98" ry="29" fill="#3f5fa8"/>
  <ellipse cx="282" cy="197" rx="36" ry="15" fill="#ffdc6b"/><path d="M236 193h26M298 203h30" stroke="#3f5fa8" stroke-width="3"/>
  ${drawAt(GRASS, [16, 222, 0.95])}${drawAt(drawFlipped(GRASS), [392, 236, 0.9])}
  ${drawAt(RABBIT, [128, 132, 0.8, 4])}${drawAt(DUMPLINGS, [62, 224, 0.75])}`,
);
