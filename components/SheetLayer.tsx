import type { PropsWithChildren } from 'react';

import { Layer } from './Layer';

export function SheetLayer({ children }: PropsWithChildren) {
  return <Layer level="sheet">{children}</Layer>;
}
