import { type Feed, type Section, sectionHolding, SECTIONS } from '@/lib/plan/feed';

/** Says why a tile goes no further up (a negative `direction`) or down. */
export function whyStopped(feed: Feed, id: string, direction: number) {
  const own = sectionHolding(feed, id);
  const sections = SECTIONS.filter((section) => feed[section].length > 0);
  const beyond = own && sections[sections.indexOf(own) + Math.sign(direction)];
  const meets = (section: Section) => own === section || beyond === section;
  if (meets('underway')) return 'A banner that is partly posted stays next in line';
  if (!beyond) return `That is the ${direction < 0 ? 'top' : 'end'} of the grid`;
  if (meets('pinned')) return 'Pinned posts stay first';
  return own === 'planned'
    ? 'Planned posts stay above posted ones'
    : 'Posted posts stay under planned ones';
}
