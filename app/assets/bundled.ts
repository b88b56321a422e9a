import type { BundledFile } from '../src/ports/Device';
import atlasGround from './maps/atlas-ground.zip';
import atlas from './maps/atlas.zip';
import worldGround from './maps/world-ground.zip';
import world from './maps/world.zip';

export const BUNDLED: Record<BundledFile, number> = { world, worldGround, atlas, atlasGround };
