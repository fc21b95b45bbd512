/** Mounts `children` in an interruptible render after the first commit, so that they do not delay it. */
import { startTransition, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  // `useDeferredValue` would not defer again inside content that is itself deferred.
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}
