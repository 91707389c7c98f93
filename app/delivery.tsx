export { DeliveryScreen as default } from '@/src/components/delivery';
