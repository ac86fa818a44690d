import { BAKERY_COVER, BAKERY_PICTURE } from './pictures/bakeryPictures';
import { FROG_COVER, FROG_PICTURE } from './pictures/frogPictures';
import { RABBIT_COVER, RABBIT_PICTURE } from './pictures/rabbitPictures';
import type { SampleBook } from './sampleBook';

export const BAKERY_STORY: SampleBook = {
  fields: {
    title: 'たぬきのパン屋さん',
    author: '三年二組',
    heading: '森の朝',
    imageLineIndex: 4,
    bodyRaw: [
      '　森のおくに、小さなパン屋さんがあります。',
      '　たぬきは毎朝、だれよりも早く起きて、まるいパンを焼きます。',
      '「いいにおい。」',
      '　青い小鳥が、空からおりてきました。でも、パンは大きすぎて、運べません。',
      '　次の朝、たぬきは豆つぶほどのパンを焼きました。小鳥はお礼に、ぼうしの上で歌いました。',
    ].join('\n'),
  },
  readings: {
    屋: 'や',
    森: 'もり',
    朝: 'あさ',
    小: 'ちい',
    毎朝: 'まいあさ',
    早: 'はや',
    起: 'お',
    焼: 'や',
    青: 'あお',
    小鳥: 'ことり',
    空: 'そら',
    大: 'おお',
    運: 'はこ',
    次: 'つぎ',
    豆: 'まめ',
    礼: 'れい',
    上: 'うえ',
    歌: 'うた',
  },
  coverSvg: BAKERY_COVER,
  picture: { svg: BAKERY_PICTURE, description: 'やきたてのパンをもつたぬきと、青い小鳥' },
  narration: { fileName: 'bakery.aac', phraseCount: 5 },
};

export const FROG_STORY: SampleBook = {
  fields: {
    title: 'かえるの あかい かさ',
    author: 'ことばの教室',
    splitOnSpace: true,
    bodyRaw: [
      'あめが　ぽつぽつ。',
      'かえるが　かさを　さしました。',
      'かたつむりも　はいって、',
      'ゆっくり　かえりました。',
    ].join('\n'),
  },
  coverSvg: FROG_COVER,
  picture: { svg: FROG_PICTURE, description: 'あかい かさを さした かえると かたつむり' },
  narration: { fileName: 'frog.aac' },
  isBuilt: true,
  appendedLine: 'おしまい。',
};

export const RABBIT_STORY: SampleBook = {
  fields: {
    title: '月夜のうさぎ',
    author: '図書委員会',
    direction: 'vertical',
    imageLineIndex: 5,
    bodyRaw: [
      '　十五夜のばん、うさぎが池をのぞくと、月が落ちていました。',
      '「寒くないの。」',
      '　うさぎは朝まで、そばにいてあげました。',
    ].join('\n'),
  },
  readings: {
    月夜: 'つきよ',
    十五夜: 'じゅうごや',
    池: 'いけ',
    月: 'つき',
    落: 'お',
    寒: 'さむ',
    朝: 'あさ',
  },
  coverSvg: RABBIT_COVER,
  picture: { svg: RABBIT_PICTURE, description: '池にうつった月と、そばにすわるうさぎ' },
  narration: { fileName: 'rabbit.aac' },
  isBuilt: true,
};
