import type { ReactElement, ReactNode } from 'react';

import Card from './Card';
import Separator from './Separator';

interface Props {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized section, drawn so that the section looks like a `ListGroup`. */
export default function ListGroupItem({ index, itemCount, children }: Props): ReactElement {
  return (
    <Card hasTopEdge={index === 0} hasBottomEdge={index === itemCount - 1}>
      {index > 0 && <Separator />}
      {children}
    </Card>
  );
}
