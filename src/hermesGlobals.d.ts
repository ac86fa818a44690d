// Globals that Hermes and React Native provide but that React Native's types omit.

declare class TextEncoder {
  encode(input: string): Uint8Array<ArrayBuffer>;
}

declare const performance: { now(): number };

declare function atob(base64: string): string;
