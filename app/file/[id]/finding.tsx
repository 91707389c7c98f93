export { FindingScreen as default } from '@/src/components/qc';
