export { QcScreen as default } from '@/src/components/qc';
