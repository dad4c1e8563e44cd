import type { ReactElement } from 'react';

import { ListGroup, ListRow, Screen } from '@/components/ui';

import softwareLicences from '../assets/licences.json';

const ARTWORK_CREDITS = [
  {
    title: 'OpenMoji',
    subtitle: 'Illustrations by the OpenMoji project (openmoji.org) · CC BY-SA 4.0',
  },
  { title: 'Asap', subtitle: 'Typeface by the Asap Project Authors · SIL Open Font License 1.1' },
  { title: 'Overlock', subtitle: 'Typeface by Dario Manuel Muhafara · SIL Open Font License 1.1' },
  { title: 'Ionicons', subtitle: 'Icons by Ionic · MIT' },
];

export default function LicencesRoute(): ReactElement {
  return (
    <Screen title="Licences">
      <ListGroup
        title="Artwork and type"
        footnote="Restaurants and products name their data source on their own screens."
      >
        {ARTWORK_CREDITS.map((credit) => (
          <ListRow key={credit.title} strong {...credit} />
        ))}
      </ListGroup>
      <ListGroup title="Software">
        {softwareLicences.map(({ name, licence, copyrightNotices }) => (
          <ListRow
            key={name}
            strong
            title={name}
            subtitle={[licence, ...copyrightNotices].join(' · ')}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
