import { Children, Fragment } from 'react';

import { Card, Divider, Section } from '../../../shared/components';

/** A titled card with a divider between its rows. */
export function SettingsGroup({ title, children }) {
  return (
    <Section title={title}>
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
