/** In the web build, a required font is its address on the app's own server. */
export async function readFace(face: number) {
  const response = await fetch(String(face)).catch(() => undefined);
  if (!response?.ok) throw new Error('A font didn’t load. Check your connection and try again.');
  return new Uint8Array(await response.arrayBuffer());
}
