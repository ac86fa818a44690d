export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`url ${url} returned status ${response.status}`);
  return response.blob();
}
