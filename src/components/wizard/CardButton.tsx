import type {ComponentProps} from 'react';
import {Button} from '../ui/Button';

type CardButtonProps = ComponentProps<typeof Button> & {cardTitle: string};

/** A button that repeats in each card of a list, so its accessible name includes `cardTitle`. */
export function CardButton({cardTitle, ...button}: CardButtonProps) {
  return (
    <Button
      size="small"
      variant="secondary"
      className="grow"
      spokenLabel={`${button.label}, ${cardTitle}`}
      {...button}
    />
  );
}
