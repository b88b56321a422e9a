import { createContext, use } from 'react';
import { useSelector } from 'react-redux';
import type { MapView } from '../ports/MapView';
import type { Services } from '../services/createServices';
import type { State } from '../store/store';

export const ServicesContext = createContext<Services | null>(null);
export const MapViewContext = createContext<MapView | null>(null);

export const useServices = () => use(ServicesContext)!;
export const useMapView = () => use(MapViewContext)!;
export const useAppSelector = useSelector.withTypes<State>();
export const useIsDesktop = () => useServices().device.desktop !== undefined;
