export { ComparisonScreen as default } from '@/src/components/compare';
