import { useCallback, useState } from 'react';

/** The size of the view that is given `onLayout`; null until it has one. */
export function useBox() {
  const [box, setBox] = useState(null);
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => {
      // A screen under another one is laid out at nothing; it keeps its last size.
      if (width > 0) setBox((last) => (last?.width === width && last.height === height ? last : { width, height }));
    },
    [],
  );
  return [box, onLayout];
}
