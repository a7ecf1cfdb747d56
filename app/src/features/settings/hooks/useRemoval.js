import { useState } from 'react';

/**
 * Confirms and sends the removal of a list item.
 *
 * @param {object} endpoint A mutation that takes the item's id.
 * @param {() => void} onRemoved
 */
export function useRemoval(endpoint, onRemoved) {
  const [removeItem, { error, isLoading, reset }] = endpoint.useMutation();
  // It outlives the dialog, whose text names it while it fades out.
  const [item, setItem] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  function openDialog(selectedItem) {
    reset();
    setItem(selectedItem);
    setIsVisible(true);
  }

  async function onConfirm() {
    const result = await removeItem(item.id);
    // not_found means that another device, or a request whose response was lost, removed it.
    if (result.error && result.error.code !== 'not_found') return;
    setIsVisible(false);
    onRemoved();
  }

  const onCancel = () => setIsVisible(false);
  return { item, error, openDialog, dialogProps: { isVisible, isLoading, onConfirm, onCancel } };
}
