export function createElement<Tag extends 'div' | 'span' | 'button'>(
  tag: Tag,
  className: string,
  ...children: HTMLElement[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children);
  return element;
}

/** Shows an Ionicons image, given as a `data:` URL, in an element of class `icon`. */
export function setIcon(element: HTMLElement, iconUrl: string): void {
  element.style.setProperty('--icon', `url("${iconUrl}")`);
}
