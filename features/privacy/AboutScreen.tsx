import Constants from 'expo-constants';

import { Header } from '@/components/Header';
import { LinkRow } from '@/components/LinkRow';
import { Row } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { PAIRING_IDLE_DAYS, PHONE_AWAY_DAYS } from '@/protocol/desktop';
import { EVENT_RETENTION_DAYS } from '@/protocol/events';

import { EventList } from './EventList';

export function AboutScreen() {
  return (
    <Screen background="surface">
      <Header title="About and privacy" />
      <ScreenBody>
        <Typography variant="display" color="ink">
          No ads. No tracking. No&nbsp;account.
        </Typography>
        <Typography color="secondary">
          Feed Planner holds no advertising or analytics code from anyone else, reads no advertising
          id, and never signs in to your social profiles or posts for you.
        </Typography>
        <Section title="On this phone">
          <Typography>
            Your profiles, photos and captions are stored here, and caption ideas are written here.
            Pictures that you save or share carry no location or camera data.
          </Typography>
        </Section>
        <Section title="In your own cloud">
          <Typography>
            Your plan and its pictures sync through your iCloud on an iPhone, and through your
            Google Drive on Android once you connect it. We can’t see them. In a browser nothing
            syncs.
          </Typography>
        </Section>
        <Section title="On our server: usage events">
          <Typography>
            While the switch is on, each of these is sent with a random id for this install and the
            time. They are deleted after {EVENT_RETENTION_DAYS} days, or sooner if you ask. Daily
            totals remain, and name nobody. We store neither your IP address nor your kind of phone.
          </Typography>
          <EventList />
        </Section>
        <Section title="On our server: a paired desktop">
          <Typography>
            Only if you pair one: its name, and the handle, order and slide pictures of the profiles
            that you share. Never a caption. They are deleted when you unshare or revoke. The
            profiles also go if you don’t open this app for {PHONE_AWAY_DAYS} days, and a pairing
            ends after {PAIRING_IDLE_DAYS} days without use. A photo from the desktop waits there,
            without its location or camera data, until this phone collects it.
          </Typography>
        </Section>
        <Section title="Feed Planner">
          <Row label="Version">
            <Typography color="secondary">{Constants.expoConfig?.version}</Typography>
          </Row>
          <LinkRow href="/licences" label="Licences" />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
