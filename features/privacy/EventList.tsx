import { Row } from '@/components/Row';
import { EVENT_KINDS, type EventKind } from '@/protocol/events';

// Typed by the schema, so that an event can't exist without its explanation.
const MEANINGS: Record<EventKind, { when: string; carries?: string }> = {
  app_open: { when: 'You open the app' },
  post_created: { when: 'You add a planned post', carries: 'the type of post' },
  carousel_sliced: { when: 'You slice a carousel', carries: 'the number of slides' },
  grid_post_created: { when: 'You make a grid post', carries: 'the layout' },
  pro_purchased: { when: 'You buy Pro' },
  desktop_paired: { when: 'You pair a desktop' },
};

export const EventList = () =>
  EVENT_KINDS.map((kind) => {
    const { when, carries } = MEANINGS[kind];
    return <Row key={kind} label={when} detail={carries ? `${kind}, with ${carries}` : kind} />;
  });
