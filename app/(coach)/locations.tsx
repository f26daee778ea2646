export { LocationsScreen as default } from '@/screens/location/LocationsScreen';
