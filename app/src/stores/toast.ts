import { create } from 'zustand';

export interface Toast {
  id: number;
  text: string;
  offer?: { label: string; accept: () => Promise<void> };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let shown = 0;

export function showToast(text: string, offer?: Toast['offer']): void {
  useToast.setState({ toast: { id: ++shown, text, offer } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
