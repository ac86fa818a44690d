import enBuild from './en/build.json';
import enCommon from './en/common.json';
import enEditor from './en/editor.json';
import enLibrary from './en/library.json';
import enRecording from './en/recording.json';
import jaBuild from './ja/build.json';
import jaCommon from './ja/common.json';
import jaEditor from './ja/editor.json';
import jaLibrary from './ja/library.json';
import jaRecording from './ja/recording.json';

export const TRANSLATIONS = {
  en: {
    build: enBuild,
    common: enCommon,
    editor: enEditor,
    library: enLibrary,
    recording: enRecording,
  },
  ja: {
    build: jaBuild,
    common: jaCommon,
    editor: jaEditor,
    library: jaLibrary,
    recording: jaRecording,
  },
};

// Makes a key that the English files lack a type error.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}
