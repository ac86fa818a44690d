import { encodePicture } from '../system/encodePicture';
import { fetchBlob } from '../system/fetchBlob';

const MEDIA_URL_BY_PATH = import.meta.glob<string>('../../samples/media/*', {
  eager: true,
  import: 'default',
});

export async function loadSampleMedia(fileName: string): Promise<Blob> {
  const url = MEDIA_URL_BY_PATH[`../../samples/media/${fileName}`];
  if (!url) throw new Error(`fileName ${fileName} is not in dev/samples/media`);
  return fetchBlob(url);
}

export async function rasterizeSvg(svg: string): Promise<Blob> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return encodePicture(image, 'image/jpeg');
}
