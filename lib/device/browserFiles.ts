// How files enter and leave a page.

/** Nothing tells when a download has read its address. */
const ADDRESS_LIFE_MS = 60_000;

export const chooseFiles = (options: { accept: string; multiple: boolean }) =>
  new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...options,
    });
    function finish() {
      input.remove();
      resolve(Array.from(input.files ?? []));
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

export function download(name: string, contents: Blob) {
  const href = URL.createObjectURL(contents);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
}
