import fc from 'fast-check';

import { escapeXml } from '@/epub/markup/escapeXml';
import { HREFS } from '@/epub/package/packagePaths';

import { buildTestEpub } from '../../support/epub/buildTestEpub';
import {
  type Epub,
  getAttributes,
  getBaseText,
  getTexts,
  readEpub,
} from '../../support/epub/readEpub';
import { getMetadata, renderPackage } from '../../support/epub/renderPackage';
import { runEpubCheckTs } from '../../support/epub/runEpubCheckTs';
import { COVER, PICTURE, type TestBook, VIDEO } from '../../support/epub/testBooks';

const SEED = 20260401;
const PRESERVED_FRAGMENTS =
  '<b> </p> </script> <script>x()</script> ]]> <!-- <?x?> & &amp; &#0; " \' "/> $& ${x} \\ 😀 👨‍👩‍👧 𠮷 あ 。 !'.split(
    ' ',
  );
const REMOVED_FRAGMENTS = Array.from('\u0000\u0008\u001b\u007f\u009f\ufffe\uffff');
const LONE_SURROGATES = ['\ud83d', '\udc00'];

const fragmentArbitrary = fc.constantFrom(
  ...PRESERVED_FRAGMENTS.map((input) => ({ input, expected: input })),
  ...REMOVED_FRAGMENTS.map((input) => ({ input, expected: '' })),
  ...LONE_SURROGATES.map((surrogate) => ({ input: `(${surrogate})`, expected: '(\ufffd)' })),
);

function createTextArbitrary(minLength: number) {
  return fc.array(fragmentArbitrary, { minLength }).map((fragments) => ({
    input: `a${fragments.map(({ input }) => input).join('')}`,
    expected: `a${fragments.map(({ expected }) => expected).join('')}`,
  }));
}

function createBookWithText(text: string): TestBook {
  return {
    title: text,
    author: text,
    heading: text,
    bodyRaw: `${text}\n山`,
    readings: { 山: text },
    media: [COVER, PICTURE, VIDEO].map((item) => ({ ...item, description: text })),
  };
}

/** Returns the distinct texts at all the positions that createBookWithText fills. */
function getFieldTexts({
  opf,
  nav,
  coverPage,
  textPage,
}: Pick<Epub, 'opf' | 'nav' | 'coverPage' | 'textPage'>) {
  const texts = [
    ...getMetadata(opf, 'dc:title'),
    ...getMetadata(opf, 'dc:creator'),
    ...getTexts(nav, 'title, [role="doc-toc"] a[href^="text"]'),
    ...getTexts(coverPage, 'title, h1, p'),
    ...getAttributes(coverPage, 'img', 'alt'),
    ...Array.from(textPage.querySelectorAll('title, h1, h2, h2 + p'), getBaseText),
    ...getTexts(textPage, 'rt'),
    ...getAttributes(textPage, 'img', 'alt'),
    ...getAttributes(textPage, 'video', 'aria-label'),
  ];
  expect(texts).toHaveLength(16);
  return [...new Set(texts)];
}

test('text in any field stays text in every document', () => {
  fc.assert(
    fc.property(createTextArbitrary(0), ({ input, expected }) => {
      expect(getFieldTexts(renderPackage(createBookWithText(input)))).toEqual([expected]);
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test('text in any field gives a valid book', async () => {
  await fc.assert(
    fc.asyncProperty(createTextArbitrary(40), async ({ input }) => {
      expect(await runEpubCheckTs(await buildTestEpub(createBookWithText(input)))).toEqual([]);
    }),
    { seed: SEED, numRuns: 3, endOnFailure: true },
  );
});

test('injected fault: unescaped markup changes the text', async () => {
  const fault = { href: HREFS.textPage, pattern: '&lt;b/&gt;</span>', replacement: '<b/></span>' };

  const epub = await readEpub(await buildTestEpub(createBookWithText('a<b/>'), fault));

  expect(getFieldTexts(epub)).toEqual(['a<b/>', 'a']);
});

test('removing a control character does not join two lone surrogates', () => {
  expect(escapeXml('\ud83d\u0000\ude00')).toBe('\ufffd\ufffd');
});
