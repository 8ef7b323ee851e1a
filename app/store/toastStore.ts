import { create } from 'zustand';

export const useToastStore = create(() => ({ toastId: 0, message: '', isVisible: false }));

/** Shows a short confirmation or error above the tab bar. */
export function showToast(message: string): void {
  useToastStore.setState(({ toastId }) => ({ toastId: toastId + 1, message, isVisible: true }));
}

export const hideToast = () => useToastStore.setState({ isVisible: false });
