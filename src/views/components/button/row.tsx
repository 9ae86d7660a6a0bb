import type { ComponentProps } from 'react';

import { Line } from '../stack';
import { Button } from '.';

/** Buttons side by side, as many as fit. They are outlined unless they say otherwise. */
export function ButtonRow({ buttons }: { buttons: (ComponentProps<typeof Button> | false)[] }) {
  return (
    <Line style={{ flexWrap: 'wrap' }}>
      {buttons.map(
        button =>
          button && (
            <Button
              key={button.label}
              kind="outline"
              style={{ flexGrow: 1, maxWidth: '100%' }}
              {...button}
            />
          ),
      )}
    </Line>
  );
}
