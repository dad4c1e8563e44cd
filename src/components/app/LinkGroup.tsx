import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, type IconName } from '@/components/ui';

export interface ScreenLink {
  title: string;
  subtitle?: string;
  icon: IconName;
  href: Href;
}

interface LinkGroupProps {
  title?: string;
  links: ScreenLink[];
}

export function LinkGroup({ title, links }: LinkGroupProps): ReactElement {
  return (
    <ListGroup title={title}>
      {links.map(({ href, ...rowProps }) => (
        <ListRow key={rowProps.title} {...rowProps} onPress={() => router.push(href)} />
      ))}
    </ListGroup>
  );
}
