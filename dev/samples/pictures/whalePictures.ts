import { CHEEK_COLOR, CLOUD, drawAt, drawCover, drawPicture, STAR } from './drawing';

const WHALE = `
  <path d="M-98 4C-98-76 22-80 50-12C58 6 78 2 80-26C62-32 56-46 58-60C74-60 84-52 88-42C94-52 106-58 120-54C118-40 110-30 98-26C100 34 50 64-20 64C-70 64-98 42-98 4z" fill="#33569e"/>
  <path d="M-95 24C-60 40 0 32 44 54Q16 64-20 64C-60 64-87 50-95 24z" fill="#e4f3fb"/>
  <path d="M-76 41Q-40 50 4 48M-56 53Q-30 58-6 56" stroke="#b2d3ea" stroke-width="2"/>
  <path d="M-4 24C20 20 38 44 34 68C12 66-4 48-4 24z" fill="#27437f"/>
  <path d="M-54-6q8 9 16 0M-90 10q14 14 30 9" stroke="#fff" stroke-width="3.5"/>
  <ellipse cx="-36" cy="12" rx="10" ry="6.5" fill="${CHEEK_COLOR}"/>
  <g fill="#6f90d0"><circle cx="-12" cy="-38" r="4"/><circle cx="4" cy="-30" r="3"/><circle cx="-8" cy="-24" r="2.5"/></g>`;

const BOAT = `<path d="M0 0v-52" stroke="#6d4c35" stroke-width="2.5"/>
  <path d="M4-48Q26-30 28-7H4z" fill="#fff"/><path d="M-4-40L-22-7H-4z" fill="#ffd75e"/>
  <path d="M-30-2h62q-5 17-20 17h-22q-15 0-20-17z" fill="#e2574b"/>`;

const LIGHTHOUSE = `<path d="M0-76L360-122V-52z" fill="#fff3c4" opacity=".22"/>
  <path d="M-15 0l5-68h20l5 68z" fill="#fff"/><path d="M-13.7-16l1-14h25.4l1 14zM-11.7-44l1-13h21.4l1 13zM-13-83L0-96l13 13z" fill="#e2574b"/>
  <rect x="-8" y="-83" width="16" height="15" fill="#ffd75e"/><path d="M-60 30Q-40-6 0-3T52 30z" fill="#3d4a6b"/>`;

const FISH = `<path d="M6 0l11-7v14z" fill="#f59a3c"/><ellipse rx="11" ry="7" fill="#ffc24d"/><circle cx="-5" cy="-1" r="1.4" fill="#27437f"/>`;
const SEAWEED = `<path d="M0 0q-10-14 0-26t0-26M14 0q8-10 1-18t1-16" stroke="#1d8a86" stroke-width="6"/>`;

function drawNote(color: string): string {
  return `<g fill="${color}"><ellipse rx="7" ry="5.5"/><ellipse cx="20" cy="-4" rx="7" ry="5.5"/>
    <path d="M4 0v-28l23-5v29h-3v-20l-17 4v20z"/></g>`;
}

function drawSea(y: number, color: string): string {
  return `<path d="M-10 ${y}q17-10 35 0${'t35 0'.repeat(11)}V380H-10z" fill="${color}"/>`;
}

export const WHALE_COVER = drawCover(
  ['#bfe6f5', '#fff4dc'],
  `<circle cx="208" cy="56" r="27" fill="#fff3b8"/>${drawAt(CLOUD, [226, 82, 0.9], [22, 40, 0.8])}
  ${drawAt(BOAT, [178, 166, 0.8, 5])}${drawSea(176, '#86d6dd')}${drawSea(250, '#5fc2d2')}${drawSea(326, '#3ea9c2')}
  ${drawAt(WHALE, [120, 250, 1.08, -4])}
  ${drawAt(drawNote('#e2574b'), [56, 152, 1.1, -12])}${drawAt(drawNote('#8852e0'), [100, 108, 1.25, 8])}${drawAt(drawNote('#f2a63a'), [62, 82, 0.8, -8])}
  ${drawAt(SEAWEED, [20, 384], [232, 388, 1.2])}${drawAt(FISH, [96, 352], [130, 364, 0.75], [186, 346, 0.85])}`,
);

export const WHALE_PICTURE = drawPicture(
  ['#5b63b3', '#ffd0a8'],
  `${drawAt(STAR, [130, 20, 0.7], [250, 26], [312, 52, 0.7], [368, 24, 0.9], [18, 24, 0.6])}
  ${drawAt(LIGHTHOUSE, [46, 136])}${drawSea(154, '#86c9dd')}${drawAt(BOAT, [346, 166, 1.05, -5])}${drawSea(180, '#5fb3d2')}
  ${drawAt(WHALE, [196, 170, 0.76])}${drawSea(222, '#3e97c2')}${drawAt(FISH, [66, 202, 0.9], [92, 212, 0.6])}
  ${drawAt(drawNote('#fff3c4'), [138, 112, 0.75, -12], [180, 96, 0.85, 8], [226, 108, 0.6, 14])}`,
);
