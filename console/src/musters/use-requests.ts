export { useManagedRequests } from '@safety/client/musters/hooks';
