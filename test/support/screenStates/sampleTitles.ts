/** Books of the preview's `samples` library. */
export const DRAFT_TITLE = 'たぬきのパン屋さん';
export const BUILT_TITLE = 'The Whale Who Hummed';
export const STALE_TITLE = 'かえるの';
export const RECORDED_TITLE = 'Our Sunflower';
export const VERTICAL_TITLE = '月夜のうさぎ';

/** Books of the `edgeCases` library. */
export const LONG_TITLE = 'The Very Long Day';
export const NO_BODY_TITLE = 'No Body Yet';
export const MISSING_PICTURE_TITLE = 'Missing Picture';
export const MISSING_CLIP_TITLE = 'Missing Clip';

export const MISSING_FILE_ERROR = /Failed to load resource/;
