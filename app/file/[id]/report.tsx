export { ReportScreen as default } from '@/src/components/report';
