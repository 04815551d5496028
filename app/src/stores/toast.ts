import { create } from 'zustand';

export interface Toast {
  text: string;
  offer?: { label: string; accept: () => Promise<void> };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, offer?: Toast['offer']): void {
  useToast.setState({ toast: { text, offer } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
