import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

/** The ids of the modals that share a parent, in the order in which they were mounted. */
function createModalQueue(): StoreApi<{ modalIds: string[] }> {
  return createStore<{ modalIds: string[] }>(() => ({ modalIds: [] }));
}

const ModalQueueContext = createContext(createModalQueue());

/**
 * Renders a modal only after its earlier siblings have closed, because iOS never presents one that
 * is mounted while a sibling is open. A modal inside `children` opens above it at once.
 */
export function QueuedModal({ children }: { children: ReactNode }): ReactNode {
  const modalId = useId();
  const queue = use(ModalQueueContext);
  const [nestedQueue] = useState(createModalQueue);
  const isFirst = useStore(queue, ({ modalIds }) => modalIds[0] === modalId);

  useLayoutEffect(() => {
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      queue.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
  }, [queue, modalId]);

  return isFirst && <ModalQueueContext value={nestedQueue}>{children}</ModalQueueContext>;
}
