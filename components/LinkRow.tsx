import { type Href, router } from 'expo-router';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

/** A row that opens another screen. */
export function LinkRow({ href, children, ...row }: Omit<RowProps, 'onPress'> & { href: Href }) {
  return (
    <Row onPress={() => router.navigate(href)} {...row}>
      {children}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Row>
  );
}
