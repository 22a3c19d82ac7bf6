import { createContext } from 'react';

import type { Runtime } from '@/lib/runtime/Runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
