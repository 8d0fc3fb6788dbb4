import { useState } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Typography } from '@/components/Typography';

import licences from './licences.json';

function Licence({ names, licence, text }: (typeof licences)[number]) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        label={names.join(', ')}
        detail={licence}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Row>
      {isOpen && (
        <Typography variant="note" color="secondary">
          {text}
        </Typography>
      )}
    </>
  );
}

export function LicencesScreen() {
  return (
    <Screen background="surface">
      <Header title="Licences" />
      <ScreenBody>
        <View>
          {licences.map((entry) => (
            <Licence key={entry.names[0]} {...entry} />
          ))}
        </View>
      </ScreenBody>
    </Screen>
  );
}
