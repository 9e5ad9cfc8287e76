import { spacing } from '@dayleaf/tokens';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Divider } from './divider';
import { Panel } from './panel';
import { SectionTitle } from './section-title';

/** Rows in a bordered panel, separated by dividers. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={{ gap: spacing.xs }}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Panel>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}
