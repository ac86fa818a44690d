import {
  countDetachedClips,
  setSplitOptions,
  shouldSuggestPeriods,
} from '@/domain/phrases/splitOptions';

import { createDocument, createRecordedDocument, setFields } from '../support/documents';

test('counts the clips that a split option detaches', () => {
  const document = createRecordedDocument('ある　ひ、うさぎが、はしって　きた。');

  expect(countDetachedClips(document, setSplitOptions(document, { splitOnSpace: true }))).toBe(2);
});

test('does not count a clip that a pending text edit detaches', () => {
  const document = setFields(createRecordedDocument('ある　ひ、うさぎ。'), {
    bodyRaw: 'ある　ひ、かめ。',
  });

  expect(countDetachedClips(document, setSplitOptions(document, { splitOnSpace: true }))).toBe(1);
});

test('suggests periods for English sentences on one line', () => {
  expect(shouldSuggestPeriods(createDocument('I like cats. You like dogs.').book)).toBe(true);
});

test.each([
  ['they are on', 'I like cats. You like dogs.', { splitOnPeriod: true }],
  ['each sentence has its own line', 'I like Mr. Fox.\nYou like dogs.', {}],
  ['the body is Japanese', 'これは No. 1 です。', {}],
])('does not suggest periods when %s', (_title, bodyRaw, fields) => {
  expect(shouldSuggestPeriods(createDocument(bodyRaw, fields).book)).toBe(false);
});
