import { decodePcm, runProgram } from './ffmpeg';

/** Synthesises `text` with espeak-ng. Its Japanese voice reads kana only. */
export function createSpeech(text: string, language: 'en' | 'ja' = 'en') {
  return decodePcm(runProgram('espeak-ng', ['-v', language, '--stdout', '--', text]));
}
