export { OverviewScreen as default } from '@/src/components/overview';
