import type { ReactNode } from 'react';

import type { LibraryName } from '../parameters';
import { SelectControl } from './controls';
import { updateShellSettings, useShellSettings } from './shellSettings';

const LIBRARY_LABELS: Record<LibraryName, string> = {
  samples: 'Sample books',
  empty: 'Empty',
  large: '200 books',
  long: 'Long books',
  edgeCases: 'Edge cases',
};

export function LibraryControls({ onReset }: { onReset(): void }): ReactNode {
  const selectedLibrary = useShellSettings((settings) => settings.library);

  return (
    <section>
      <h2>Data</h2>
      <SelectControl
        label="Library"
        value={selectedLibrary}
        labelByValue={LIBRARY_LABELS}
        onChange={(library) => updateShellSettings({ library })}
      />
      <button onClick={onReset}>Reset this library</button>
    </section>
  );
}
