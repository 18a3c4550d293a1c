import { learnProducts, productsById } from './data';
import { timedFetch } from './timed-fetch';

async function fetchPart(url: string): Promise<Document> {
  const response = await timedFetch(url);
  if (!response.ok) throw new Error(`The menu answered ${response.status}`);
  const part = new DOMParser().parseFromString(await response.text(), 'text/html');
  learnProducts(part);
  return part;
}

/** Reads products from other parts, as a basket needs. One that is still unknown afterwards has left the menu. */
export async function loadProducts(ids: string[]): Promise<void> {
  const url = new URL(location.href);
  const partFrom = (id: string) => {
    url.searchParams.set('startAt', id);
    return fetchPart(url.href);
  };
  await Promise.all([...new Set(ids)].filter((id) => !productsById.has(id)).map(partFrom));
}

const nextLinkIn = (part: Document) => part.querySelector<HTMLAnchorElement>('a[rel=next]');

async function appendPart(link: HTMLAnchorElement): Promise<void> {
  const part = await fetchPart(link.href);
  // The menu starts again if all that followed has gone.
  const sections = part.querySelector('a[rel=first]') ? part.querySelectorAll('section') : [];
  for (const section of sections) {
    const last = link.previousElementSibling;
    if (last?.id === section.id) last.querySelector('ul')?.append(...section.querySelectorAll('li'));
    else link.before(section);
  }
  link.replaceWith(nextLinkIn(part) ?? '');
  appendPartsOnScroll();
}

/** Adds the next part as its link comes near. If that fails, the link is still there to tap. */
export function appendPartsOnScroll(): void {
  const link = nextLinkIn(document);
  if (!link) return;
  const observer = new IntersectionObserver(
    (entries) => {
      if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
      observer.disconnect();
      appendPart(link).catch(() => undefined);
    },
    { rootMargin: '1500px' },
  );
  observer.observe(link);
}

/** A category's link opens the part that starts with it, unless its start is already on the page. */
export function scrollToLoadedCategories(): void {
  for (const link of document.querySelectorAll<HTMLAnchorElement>('nav a'))
    link.addEventListener('click', (event) => {
      const section = document.querySelector(`${link.hash}:not(.continued)`);
      if (!section) return;
      event.preventDefault();
      section.scrollIntoView();
    });
}
