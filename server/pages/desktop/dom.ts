export function byId<Kind extends HTMLElement = HTMLElement>(id: string) {
  const found = document.getElementById(id);
  if (!found) throw new Error(`The page has no #${id}.`);
  return found as Kind;
}

/** Strings become text nodes, so a handle or a file name is never read as markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
) {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children);
  return created;
}

/** Leaves the children alone if they are already these, which keeps the focus where it is. */
export function setChildren(parent: HTMLElement, children: HTMLElement[]) {
  const isSame =
    parent.childElementCount === children.length &&
    [...parent.children].every((child, index) => child === children[index]);
  if (isSame) return;
  const focused = children.find((child) => child === document.activeElement);
  parent.replaceChildren(...children);
  focused?.focus({ preventScroll: true });
}

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
