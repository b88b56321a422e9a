import { createContext, use } from 'react';
import type { Scene, Stack } from '../../services/maps/layerStack';

export const SceneContext = createContext<(Stack & Pick<Scene, 'view'>) | null>(null);

/** What the surrounding map is showing. It changes a few times in a pan, not on every frame. */
export const useScene = () => use(SceneContext)!;
