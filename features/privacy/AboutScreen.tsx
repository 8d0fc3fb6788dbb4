import Constants from 'expo-constants';

import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { EVENT_RETENTION_DAYS } from '@/protocol/events';

import { EventList } from './EventList';

export function AboutScreen() {
  return (
    <Screen background="surface">
      <Header title="About and privacy" />
      <ScreenBody>
        <Section title="Usage events">
          <Typography>Our server keeps them for {EVENT_RETENTION_DAYS} days.</Typography>
          <EventList />
        </Section>
        <Row label="Version" detail={Constants.expoConfig?.version} />
      </ScreenBody>
    </Screen>
  );
}
