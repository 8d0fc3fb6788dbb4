import { createContext, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row, type RowProps } from '@/components/Row';
import { Sheet } from '@/components/Sheet';

const CloseMenu = createContext<() => void>(() => undefined);

/** The header's one menu. Its children are `MenuRow`s. */
export function Menu({ title, children }: { title: string; children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={title}
        testID="grid-menu"
        onPress={() => setOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={close}>
        <CloseMenu value={close}>
          <View>{children}</View>
        </CloseMenu>
      </Sheet>
    </>
  );
}

/** Closes the menu, then acts. A sheet that it opens must therefore live outside the menu. */
export function MenuRow({ onPress, ...row }: RowProps & { onPress: () => unknown }) {
  const close = use(CloseMenu);
  function press() {
    close();
    return onPress();
  }
  return <Row {...row} onPress={press} />;
}
