import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

const ADTS_HEADER_BYTE_LENGTH = 7;

/** Demuxes raw AAC packets from ADTS or M4A, independently of the app's readers. */
export async function readPacketsWithMediabunny(bytes: Uint8Array) {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const track = await input.getPrimaryAudioTrack();
  if (!track) {
    throw new Error('bytes contain no audio track');
  }
  // Without a decoder description, each packet still has its ADTS header.
  const isAdts = (await track.getDecoderConfig())?.description === undefined;
  const packets: Uint8Array[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(new Uint8Array(packet.data.subarray(isAdts ? ADTS_HEADER_BYTE_LENGTH : 0)));
  }
  return packets;
}
