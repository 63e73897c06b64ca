import { createMemoryStore } from './persistence';

const MAX_QUEUED_TOASTS = 3;

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

export const useToastStore = createMemoryStore<{ toasts: Toast[] }>({ toasts: [] });

let nextToastId = 0;

export function showToast(options: ToastOptions): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((toast) => toast.message !== options.message),
      { ...options, id: nextToastId++ },
    ].slice(-MAX_QUEUED_TOASTS),
  }));
}

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}
