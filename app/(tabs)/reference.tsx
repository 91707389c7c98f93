export { ReferenceScreen as default } from '@/src/components/reference';
