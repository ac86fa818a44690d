/** GIF89a blocks. */
import { createDataView, hasSignature, readUint, sliceBytes } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

import { type CleanImage, createCleanImage } from './cleanImage';

const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const TRAILER = 0x3b;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const LOOP_EXTENSION_SIGNATURE = '\x21\xff\x0bNETSCAPE2.0';

/** The signature and the logical screen descriptor. */
const HEADER_BYTE_LENGTH = 13;
const HEADER_FLAGS_OFFSET = 10;
const IMAGE_DESCRIPTOR_BYTE_LENGTH = 10;

/** Keeps only the frames, their timing and the loop count. That removes comments and XMP. */
export function removeGifMetadata(bytes: Uint8Array): CleanImage {
  const headerFlags = readUint(bytes, HEADER_FLAGS_OFFSET, 1);
  const header = sliceBytes(bytes, 0, HEADER_BYTE_LENGTH + getColorTableByteLength(headerFlags));
  const blocks = parseBlocks(bytes, header.length);
  if (!blocks.some(isImageBlock)) {
    throw new MediaFormatError('malformed', 'GIF has no image block');
  }
  const view = createDataView(header);
  const size = { width: view.getUint16(6, true), height: view.getUint16(8, true) };
  return createCleanImage([header, ...blocks.filter(isCopiedBlock), Uint8Array.of(TRAILER)], size);
}

/** Returns the blocks before the trailer. */
function parseBlocks(bytes: Uint8Array, startOffset: number): Uint8Array[] {
  const blocks: Uint8Array[] = [];
  let offset = startOffset;
  while (readUint(bytes, offset, 1) !== TRAILER) {
    const endOffset = skipSubBlocks(bytes, getSubBlocksOffset(bytes, offset));
    blocks.push(bytes.subarray(offset, endOffset));
    offset = endOffset;
  }
  return blocks;
}

function getSubBlocksOffset(bytes: Uint8Array, blockOffset: number): number {
  const introducer = readUint(bytes, blockOffset, 1);
  if (introducer === EXTENSION_INTRODUCER) {
    return blockOffset + 2;
  }
  if (introducer !== IMAGE_SEPARATOR) {
    const message = `GIF block at offset ${blockOffset} has unknown introducer ${introducer}`;
    throw new MediaFormatError('malformed', message);
  }
  // The descriptor ends with its flags. A colour table and one byte of LZW code size follow.
  const descriptorEnd = blockOffset + IMAGE_DESCRIPTOR_BYTE_LENGTH;
  return descriptorEnd + getColorTableByteLength(readUint(bytes, descriptorEnd - 1, 1)) + 1;
}

/** Each sub-block starts with its length. An empty one ends the sequence. */
function skipSubBlocks(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  let byteLength: number;
  do {
    byteLength = readUint(bytes, offset, 1);
    offset += 1 + byteLength;
  } while (byteLength > 0);
  return offset;
}

function getColorTableByteLength(flags: number): number {
  const hasColorTable = (flags & 0x80) !== 0;
  const colorCount = 2 << (flags & 0b111);
  return hasColorTable ? 3 * colorCount : 0;
}

function isImageBlock(block: Uint8Array): boolean {
  return block[0] === IMAGE_SEPARATOR;
}

function isCopiedBlock(block: Uint8Array): boolean {
  return (
    isImageBlock(block) ||
    block[1] === GRAPHIC_CONTROL_LABEL ||
    hasSignature(block, LOOP_EXTENSION_SIGNATURE)
  );
}
