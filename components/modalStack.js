import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Holds the ids of the open modal overlays, topmost last. */
const useModalStack = create(() => ({ modalIds: [] }));

export function useIsModalOpen() {
  return useModalStack(({ modalIds }) => modalIds.length > 0);
}

/** Registers the caller as a modal while isOpenModal. Returns whether another modal covers it. */
export function useIsCoveredByModal(isOpenModal) {
  const id = useId();
  useEffect(() => {
    if (!isOpenModal) return undefined;
    useModalStack.setState(({ modalIds }) => ({ modalIds: [...modalIds, id] }));
    return () =>
      useModalStack.setState(({ modalIds }) => ({
        modalIds: modalIds.filter((other) => other !== id),
      }));
  }, [id, isOpenModal]);
  return useModalStack(({ modalIds }) => modalIds.length > 0 && modalIds.at(-1) !== id);
}
