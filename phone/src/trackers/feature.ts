import type { PhoneFeature } from '../shell/feature';
import { TrackersSection } from './trackers-section';

export const trackersFeature: PhoneFeature = { privacySections: [TrackersSection] };
