import type { Place } from '@hachure/core';
import type { IconName } from '../Common/Icon';

/** `zoom` suits the place where there is a sheet of it. */
export const KINDS: Record<Place['kind'], { label: string; icon: IconName; zoom: number }> = {
    city: { label: 'City', icon: 'city-variant-outline', zoom: 10.5 },
    town: { label: 'Town', icon: 'home-city-outline', zoom: 13 },
    village: { label: 'Village', icon: 'home-group', zoom: 14 },
    hamlet: { label: 'Hamlet', icon: 'home-group', zoom: 14 },
    farm: { label: 'Farm', icon: 'barn', zoom: 15 },
    summit: { label: 'Summit', icon: 'image-filter-hdr', zoom: 14 },
    pass: { label: 'Pass', icon: 'sign-direction', zoom: 14 },
    crag: { label: 'Crag', icon: 'terrain', zoom: 15 },
    water: { label: 'Water', icon: 'waves', zoom: 13.5 },
    river: { label: 'River or stream', icon: 'wave', zoom: 14 },
    glacier: { label: 'Glacier', icon: 'snowflake', zoom: 13.5 },
    wood: { label: 'Wood', icon: 'pine-tree', zoom: 14 },
    path: { label: 'Path', icon: 'hiking', zoom: 14 },
    road: { label: 'Road', icon: 'road-variant', zoom: 15 },
    hut: { label: 'Hut', icon: 'home-roof', zoom: 14 },
    hostel: { label: 'Hostel', icon: 'bed-outline', zoom: 15 },
    campsite: { label: 'Campsite', icon: 'tent', zoom: 15 },
    pub: { label: 'Pub', icon: 'glass-mug-variant', zoom: 15 },
    parking: { label: 'Car park', icon: 'parking', zoom: 15 },
    station: { label: 'Station', icon: 'train', zoom: 15 },
    locality: { label: 'Place', icon: 'map-marker-outline', zoom: 14 },
    postcode: { label: 'Postcode', icon: 'mailbox-outline', zoom: 14 },
    postcode_district: { label: 'Postcode district', icon: 'mailbox-outline', zoom: 12 },
};
