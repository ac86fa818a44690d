import { getAttributes, getOverlayClips } from '../../support/epub/readEpub';
import { renderPackage } from '../../support/epub/renderPackage';

const BOOK = { title: '題', bodyRaw: '一。\n＊＊＊\n二。' };

test('has one par for each spoken phrase, in reading order', () => {
  const clips = getOverlayClips(renderPackage(BOOK));

  expect(clips.map((clip) => clip.text)).toEqual(['題', '一。', '二。']);
});

test('gives a heading its own par', () => {
  const clips = getOverlayClips(renderPackage({ ...BOOK, heading: '章' }));

  expect(clips.map((clip) => clip.text)).toEqual(['題', '章', '一。', '二。']);
});

test('writes contiguous clip times in seconds with three decimals', () => {
  const { smil } = renderPackage(BOOK);

  expect(getAttributes(smil, 'audio', 'clipBegin')).toEqual(['0.000s', '0.333s', '0.667s']);
  expect(getAttributes(smil, 'audio', 'clipEnd')).toEqual(['0.333s', '0.667s', '1.000s']);
});

test('puts textref on one seq around every par, and not on body', () => {
  const { smil } = renderPackage(BOOK);

  expect(getAttributes(smil, 'body, seq', 'epub:textref')).toEqual([null, 'text.xhtml#story']);
  expect(smil.querySelectorAll('body > seq > par')).toHaveLength(3);
});

test('gives the in-book player the same times', () => {
  const { textPage } = renderPackage(BOOK);

  expect(getAttributes(textPage, 'audio', 'data-clip-boundaries')).toEqual([
    '0.000 0.333 0.667 1.000',
  ]);
});
