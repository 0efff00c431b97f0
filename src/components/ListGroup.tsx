import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import Card from './Card';
import Separator from './Separator';

interface Props extends ViewProps {
  children: ReactNode;
}

/** A card with a separator between its rows. */
export default function ListGroup({ children, ...viewProps }: Props): ReactElement {
  return (
    <Card {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
