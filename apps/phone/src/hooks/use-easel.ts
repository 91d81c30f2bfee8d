import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Easel } from '@/stores/easel/easel';
import type { Tools } from '@/stores/easel/tools';

export const EaselContext = createContext<Easel | null>(null);

export function useEasel(): Easel {
  const easel = use(EaselContext);
  if (!easel) throw new Error('This part belongs inside a CanvasLayout.');
  return easel;
}

export function useTools<Value>(select: (tools: Tools) => Value): Value {
  return useStore(useEasel().tools, select);
}
