export { PlotScreen as default } from '@/src/components/qc';
